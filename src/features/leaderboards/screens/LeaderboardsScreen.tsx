import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  LEADERBOARD_SCOPES,
  type LeaderboardScope,
} from '../../../../common/api';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { sizes, spacing } from '../../../shared/constants/theme';
import { GameScreen } from '../../../shared/game/GameScreen';
import { useProfile } from '../../../shared/hooks/useSession';
import { DEFAULT_BOARD_SELECTION } from '../components/BoardFilters';
import { ScopeLeaderboard } from '../components/ScopeLeaderboard';
import { StandingsLinks } from '../components/StandingsLinks';

export function LeaderboardsScreen() {
  const { t } = useTranslation('leaderboards');
  const defaultScope = useProfile()?.city ? 'city' : 'world';
  const [selectedScope, setSelectedScope] = useState<LeaderboardScope>();
  const [selection, setSelection] = useState(DEFAULT_BOARD_SELECTION);
  const scope = selectedScope ?? defaultScope;

  return (
    <GameScreen
      title={t('title')}
      isScrollable={false}
      gate={{
        icon: 'podium',
        title: t('gate.title'),
        message: t('gate.message'),
      }}
    >
      <StandingsLinks />
      <SegmentedControl<LeaderboardScope>
        options={LEADERBOARD_SCOPES.map(value => ({
          value,
          label: t(`scopes.${value}`),
        }))}
        value={scope}
        onChange={setSelectedScope}
        accessibilityLabel={t('scope')}
        style={styles.scopes}
      />
      {/* The key resets the scroll position for another scope. */}
      <ScopeLeaderboard
        key={scope}
        scope={scope}
        selection={selection}
        onSelectionChange={setSelection}
      />
    </GameScreen>
  );
}

const styles = StyleSheet.create({
  scopes: { marginHorizontal: sizes.screenMargin, marginVertical: spacing.xs },
});
