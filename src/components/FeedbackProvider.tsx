import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import {
  FeedbackContext,
  type DialogRequest,
  type Feedback,
  type MenuRequest,
} from '@/context/feedback';

import { PromptView } from './PromptView';
import { Toast } from './Toast';

interface FeedbackProviderProps {
  children: ReactNode;
}

interface Prompt {
  request: DialogRequest<unknown> | MenuRequest<unknown>;
  resolve(value: unknown): void;
}

/** Hosts the one dialog, menu and toast of the app. */
export function FeedbackProvider({ children }: FeedbackProviderProps): ReactElement {
  const [prompt, setPrompt] = useState<(Prompt & { id: number }) | null>(null);
  const [toast, setToast] = useState<{ id: number; message: string } | null>(null);

  const [feedback] = useState<Feedback>(() => {
    let nextId = 0;
    let isPromptOpen = false;

    /** A request during another one, as from a double tap, resolves to null. */
    async function showPrompt<Value>(request: Prompt['request']): Promise<Value | null> {
      if (isPromptOpen) return null;
      isPromptOpen = true;
      Keyboard.dismiss();
      const id = (nextId += 1);
      const value = await new Promise((resolve) => setPrompt({ id, request, resolve }));
      isPromptOpen = false;
      return value as Value | null;
    }

    return {
      showDialog: showPrompt,
      showMenu: showPrompt,
      showToast: (message) => setToast({ id: (nextId += 1), message }),
    };
  });

  return (
    <FeedbackContext value={feedback}>
      {children}
      {prompt && (
        <PromptView
          key={prompt.id}
          request={prompt.request}
          onResolve={(value) => {
            setPrompt(null);
            prompt.resolve(value);
          }}
        />
      )}
      {toast && <Toast key={toast.id} message={toast.message} onExpire={() => setToast(null)} />}
    </FeedbackContext>
  );
}
