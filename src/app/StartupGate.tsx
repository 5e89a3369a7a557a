import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../shared/components/Logo';
import { useServices } from '../shared/hooks/useServices';
import { AppErrorState } from './AppErrorState';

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
