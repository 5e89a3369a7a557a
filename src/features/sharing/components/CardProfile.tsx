import Svg from 'react-native-svg';
import { AreaSeries } from '../../../shared/components/AreaSeries';
import type { ElevationPoint } from '../../../shared/types/driveStatistics';
import {
  computeProfileDomain,
  createProfileProjection,
} from '../../../shared/utils/profileProjection';
import { BLOCK_HEIGHTS_PX, CARD_CONTENT_WIDTH_PX } from '../utils/cardLayout';
import { convertToPoints } from '../utils/cardUnits';

interface CardProfileProps {
  profile: readonly ElevationPoint[];
}

const LINE_WIDTH_PX = 6;
const FRAME_PX = {
  left: LINE_WIDTH_PX / 2,
  top: 40,
  width: CARD_CONTENT_WIDTH_PX - LINE_WIDTH_PX,
  height: 104,
};

export function CardProfile({ profile }: CardProfileProps) {
  const { projectPoint } = createProfileProjection(
    computeProfileDomain(profile),
    FRAME_PX,
  );

  return (
    <Svg
      width={convertToPoints(CARD_CONTENT_WIDTH_PX)}
      height={convertToPoints(BLOCK_HEIGHTS_PX.profile)}
      viewBox={`0 0 ${CARD_CONTENT_WIDTH_PX} ${BLOCK_HEIGHTS_PX.profile}`}
    >
      <AreaSeries
        points={profile.map(projectPoint)}
        baselineY={BLOCK_HEIGHTS_PX.profile}
        lineWidth={LINE_WIDTH_PX}
      />
    </Svg>
  );
}
