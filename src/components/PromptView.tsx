import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '@/constants/translations/en';
import type { DialogRequest, MenuRequest } from '@/context/feedback';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { OptionRow } from './OptionRow';

interface PromptViewProps {
  request: DialogRequest<unknown> | MenuRequest<unknown>;
  /** Called with the chosen value, or null, once the prompt has left the screen. */
  onResolve(value: unknown): void;
}

/** Shows one request of `showDialog` or `showMenu`. */
export function PromptView({ request, onResolve }: PromptViewProps): ReactElement {
  const [answer, setAnswer] = useState<{ value: unknown } | null>(null);
  const chooseValue = (value: unknown): void =>
    setAnswer((firstAnswer) => firstAnswer ?? { value });
  const overlayProps = {
    title: request.title,
    isVisible: answer === null,
    onClose: () => chooseValue(null),
    onDismissed: () => onResolve(answer?.value ?? null),
  };

  if ('options' in request) {
    return (
      <BottomSheet {...overlayProps}>
        <View>
          {request.options.map(({ value, ...option }) => (
            <OptionRow
              key={option.label}
              {...option}
              isSelected={value === request.selectedValue}
              onPress={() => chooseValue(value)}
            />
          ))}
        </View>
      </BottomSheet>
    );
  }
  return (
    <Dialog {...overlayProps} message={request.message}>
      {request.actions.map(({ value, label, isDestructive }, index) => {
        const plainVariant = index === 0 ? 'primary' : 'secondary';
        return (
          <Button
            key={label}
            label={label}
            variant={isDestructive ? 'destructive' : plainVariant}
            onPress={() => chooseValue(value)}
          />
        );
      })}
      <Button
        variant="text"
        label={request.cancelLabel ?? strings.common.cancel}
        onPress={overlayProps.onClose}
      />
    </Dialog>
  );
}
