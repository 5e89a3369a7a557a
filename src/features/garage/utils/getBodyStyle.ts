import type { CarModel } from '../../../../common/api';
import modelsByBodyStyle from '../constants/modelsByBodyStyle.json';

type ListedBodyStyle = keyof typeof modelsByBodyStyle;
export type BodyStyle = ListedBodyStyle | 'sedan';

const LISTED_BODY_STYLES = Object.keys(modelsByBodyStyle) as ListedBodyStyle[];

/** Selects the closest drawing. The table is model-labelled, and an unlisted car is a sedan. */
export function getBodyStyle({
  make,
  model,
}: Pick<CarModel, 'make' | 'model'>): BodyStyle {
  const listedStyle = LISTED_BODY_STYLES.find(bodyStyle => {
    const modelsByMake: Record<string, string> = modelsByBodyStyle[bodyStyle];
    return modelsByMake[make]?.split(', ').includes(model);
  });
  return listedStyle ?? 'sedan';
}
