import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MessageState,
  type MessageStateProps,
} from '../shared/components/MessageState';

/** An error that replaces the navigator. */
export function AppErrorState(messageProps: Omit<MessageStateProps, 'color'>) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <MessageState color="error" {...messageProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
