import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trophy, TrophyKind } from '../../../../common/api';
import { BottomSheet } from '../../../shared/components/BottomSheet';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useProfile } from '../../../shared/hooks/useSession';
import { HoneycombBackdrop } from './HoneycombBackdrop';
import { TROPHY_COLORS, TrophyArtwork } from './TrophyArtwork';

interface TrophySheetProps {
  kind: TrophyKind;
  /** The driver's trophies of this kind. */
  trophies: Trophy[];
  onClose(): void;
}

/** Explains how a trophy is won, and lists the seasons in which the driver won it. */
export function TrophySheet({ kind, trophies, onClose }: TrophySheetProps) {
  const { t } = useTranslation('trophies');
  const { formatMonth } = useFormatters();
  const isHidden = useProfile()?.hidePublic;

  return (
    <BottomSheet isVisible title={t(`kinds.${kind}.name`)} onClose={onClose}>
      <HoneycombBackdrop color={TROPHY_COLORS[kind]} height={170}>
        <TrophyArtwork kind={kind} size={136} />
      </HoneycombBackdrop>
      <Text color="textSecondary" align="center" style={styles.rule}>
        {t(`kinds.${kind}.rule`)}
      </Text>
      {isHidden && <Notice icon="eye-off" message={t('hiddenNotice')} />}
      <View>
        {trophies.map(({ id, seasonId, city }) => (
          <ListRow
            key={id}
            leading={<Icon name="trophy" color={TROPHY_COLORS[kind]} />}
            title={t('season', { month: formatMonth(seasonId) })}
            subtitle={t(`kinds.${kind}.result`, { city: city?.name })}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ rule: { paddingHorizontal: spacing.lg } });
