import { fireEvent, screen } from '@testing-library/react-native';
import { runInAsyncAct } from './actScope';

/** Waits for the field labelled `label` on the top screen, and replaces its text. */
export async function typeText(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await runInAsyncAct(async () => fireEvent.changeText(field, text));
}
