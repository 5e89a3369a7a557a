import { NavigationContainer } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isCorruptionError } from '../database/databaseErrors';
import { ResetDatabaseSheet } from '../features/recording';
import { Logo } from '../shared/components/Logo';
import { useServices } from '../shared/hooks/useServices';
import { AppErrorState } from './AppErrorState';

function CorruptDatabaseState({ onReset }: { onReset(): void }) {
  const { t } = useTranslation('recording');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <AppErrorState
        icon="database-alert"
        title={t('corruptDatabase.title')}
        message={t('corruptDatabase.message')}
        action={{
          label: t('corruptDatabase.action'),
          onPress: () => setIsSheetVisible(true),
        }}
      />
      {/* A sheet requires a navigation context, and the app's navigator is not mounted. */}
      {isSheetVisible && (
        <NavigationContainer>
          <ResetDatabaseSheet
            onClose={() => setIsSheetVisible(false)}
            onReset={onReset}
          />
        </NavigationContainer>
      )}
    </>
  );
}

/** Renders `children` once the stored data is loaded. */
export function StartupGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const services = useServices();
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: () => services.start().then(() => true),
    staleTime: 'static',
  });

  if (startup.isSuccess) {
    return children;
  }
  if (isCorruptionError(startup.error)) {
    return <CorruptDatabaseState onReset={() => startup.refetch()} />;
  }
  if (startup.isError) {
    return (
      <AppErrorState
        icon="database-alert"
        title={t('startupError.title')}
        message={t('startupError.message')}
        action={{ label: t('retry'), onPress: () => startup.refetch() }}
      />
    );
  }
  return (
    <View style={styles.splash}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
