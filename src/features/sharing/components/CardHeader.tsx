import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../../shared/components/Logo';
import { clamp } from '../../../shared/utils/clamp';
import type { CardContent } from '../utils/cardContent';
import { BLOCK_HEIGHTS_PX, CARD_CONTENT_WIDTH_PX } from '../utils/cardLayout';
import { convertToPoints } from '../utils/convertToPoints';
import { estimateTextWidthEm } from '../utils/estimateTextWidthEm';
import { CardText } from './CardText';

type CardHeaderProps = Pick<CardContent, 'date' | 'title' | 'subtitle'>;

/** Two lines of the smallest size fit in the title's block. */
const TITLE_SIZE_PX = { min: 51, max: 100 };

export function CardHeader({ date, title, subtitle }: CardHeaderProps) {
  const { t } = useTranslation();
  const titleSizePx = clamp(
    Math.floor(CARD_CONTENT_WIDTH_PX / estimateTextWidthEm(title)),
    TITLE_SIZE_PX.min,
    TITLE_SIZE_PX.max,
  );

  return (
    <View>
      <View style={styles.brand}>
        <CardText sizePx={40} color="textSecondary" style={styles.date}>
          {date}
        </CardText>
        <Logo size={convertToPoints(60)} />
        <CardText sizePx={48} font="bold">
          {t('appName')}
        </CardText>
      </View>
      <View style={styles.title}>
        <CardText
          sizePx={titleSizePx}
          font="bold"
          numberOfLines={titleSizePx === TITLE_SIZE_PX.min ? 2 : 1}
        >
          {title}
        </CardText>
      </View>
      {subtitle !== null && (
        <CardText sizePx={50} font="semiBold" color="accent">
          {subtitle}
        </CardText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  brand: {
    height: convertToPoints(BLOCK_HEIGHTS_PX.brand),
    flexDirection: 'row',
    alignItems: 'center',
    gap: convertToPoints(14),
  },
  date: { flex: 1 },
  title: {
    height: convertToPoints(BLOCK_HEIGHTS_PX.title),
    justifyContent: 'center',
  },
});
