import type MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { createContext, use } from 'react';

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  /** The first action is the emphasized one. */
  actions: { value: Value; label: string; isDestructive?: boolean }[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

export interface MenuRequest<Value> {
  title: string;
  options: {
    value: Value;
    label: string;
    icon?: keyof typeof MaterialIcons.glyphMap;
    isDestructive?: boolean;
  }[];
  selectedValue?: Value;
}

/**
 * A dialog or menu resolves, to null on cancel, only once it has left the screen: iOS drops a
 * picker, share sheet or modal that opens while another is closing or open.
 */
export interface Feedback {
  showDialog<const Value>(request: DialogRequest<Value>): Promise<Value | null>;
  showMenu<const Value>(request: MenuRequest<Value>): Promise<Value | null>;
  /** Shows `message` for a few seconds and announces it to screen readers. */
  showToast(message: string): void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback requires a FeedbackContext provider');
  return feedback;
}
