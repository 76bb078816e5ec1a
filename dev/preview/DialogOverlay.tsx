import { useRef, type ReactElement } from "react";

import { Button } from "@/lib/ui/Button";
import { Text } from "@/lib/ui/Text";
import { useColors } from "@/lib/ui/theme/ThemeContext";

import { useObservable } from "../createObservable";
import { openDialog, type PickerInput } from "./createPreviewDialogs";
import { openedUrl } from "./createPreviewLinks";
import { SystemDialog } from "./SystemDialog";

type PickerProps = { input: PickerInput; close: (answer: string | null) => void };

function PickerDialog({ input, close }: PickerProps): ReactElement {
  const { scheme } = useColors();
  const inputRef = useRef<HTMLInputElement>(null);

  function submitValue(): void {
    if (inputRef.current?.reportValidity()) close(inputRef.current.value);
  }

  return (
    <SystemDialog
      title={`Select ${input.type}`}
      buttons={
        <>
          <Button variant="text" label="Cancel" onPress={() => close(null)} />
          <Button variant="text" label="OK" onPress={submitValue} />
        </>
      }
    >
      <input
        {...input}
        required
        ref={inputRef}
        aria-label="Picker value"
        style={{ fontSize: 20, padding: 8, colorScheme: scheme }}
      />
    </SystemDialog>
  );
}

export function DialogOverlay(): ReactElement | null {
  const request = useObservable(openDialog);
  const url = useObservable(openedUrl);

  if (url !== null) {
    const button = <Button variant="text" label="OK" onPress={() => openedUrl.setValue(null)} />;
    return (
      <SystemDialog title="A phone opens this" buttons={button}>
        <Text color="secondary" numberOfLines={6} selectable>
          {url}
        </Text>
      </SystemDialog>
    );
  }
  if (!request) return null;
  if ("input" in request) return <PickerDialog {...request} />;

  const { title, message, cancelLabel, actions } = request.dialog;
  const buttons = [{ id: null, label: cancelLabel }, ...actions].map(({ id, label }) => (
    <Button key={label} variant="text" label={label} onPress={() => request.close(id)} />
  ));
  return (
    <SystemDialog title={title} buttons={buttons}>
      <Text color="secondary">{message}</Text>
    </SystemDialog>
  );
}
