import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeaderMenu } from '../components/HeaderMenu';
import { IconButton } from '../components/IconButton';
import { ListRow, type ListRowProps } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { useServerAccess } from '../hooks/useSession';
import { AccountGate } from './AccountGate';

interface MenuItem extends Pick<
  ListRowProps,
  'title' | 'icon' | 'isDestructive'
> {
  onPress(): void;
}

interface GameScreenProps extends ComponentProps<typeof Screen> {
  /** Replaces everything but the title while signed out or in device-only mode. */
  gate: ComponentProps<typeof AccountGate>;
  /** If there are any, the button of their menu replaces `action`. */
  menuItems?: MenuItem[];
}

/** A `Screen` that needs an account. */
export function GameScreen({
  gate,
  menuItems = [],
  action,
  ...screenProps
}: GameScreenProps) {
  const { t } = useTranslation();
  const access = useServerAccess();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function selectMenuItem(item: MenuItem) {
    setIsMenuVisible(false);
    item.onPress();
  }

  if (access !== 'ready') {
    return (
      <Screen title={screenProps.title}>
        <AccountGate {...gate} />
      </Screen>
    );
  }
  const menuButton = (
    <IconButton
      icon="dots-horizontal"
      accessibilityLabel={t('moreActions')}
      onPress={() => setIsMenuVisible(true)}
    />
  );
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isMenuVisible}
        style={styles.content}
      >
        <Screen
          {...screenProps}
          action={menuItems.length > 0 ? menuButton : action}
        />
      </View>
      {isMenuVisible && (
        <HeaderMenu onClose={() => setIsMenuVisible(false)}>
          {menuItems.map(item => (
            <ListRow
              key={item.title}
              {...item}
              trailing={null}
              onPress={() => selectMenuItem(item)}
            />
          ))}
        </HeaderMenu>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
