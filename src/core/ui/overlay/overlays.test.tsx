import { act, fireEventAsync, render, screen, within } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { runInSlices } from '../../services/timeSlicing';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { UiProvider } from '../UiProvider';
import { useDialogs } from '../useDialogs';
import { useToast } from '../useToast';

function DialogsProbe({ onReady }) {
  const dialogs = useDialogs();
  useEffect(() => onReady(dialogs), [dialogs, onReady]);
  return <Button label="Behind" onPress={() => {}} />;
}

function renderOverlays(sheet) {
  let dialogs;
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <UiProvider>
          <DialogsProbe onReady={(value) => void (dialogs = value)} />
          {sheet}
        </UiProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  return dialogs;
}

/** Starts `open` inside `act`, and returns its pending result without awaiting it. */
function startDialog(open) {
  let result;
  act(() => void (result = open()));
  return result;
}

const pressButton = (name) => fireEventAsync.press(screen.getByRole('button', { name }));
const pressBackButton = () => fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose');

describe('a dialog', () => {
  it('hides the screen behind it from screen readers', () => {
    const dialogs = renderOverlays();

    startDialog(() => dialogs.showAlert({ title: 'Title', message: 'Message' }));

    expect(screen.queryByRole('button', { name: 'Behind' })).toBeNull();
  });

  it('announces its title to screen readers', () => {
    const dialogs = renderOverlays();

    startDialog(() => dialogs.showAlert({ title: 'Could not export', message: 'Message' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Could not export');
  });

  it('resolves to false when a confirmation is cancelled', async () => {
    const dialogs = renderOverlays();
    const result = startDialog(() =>
      dialogs.askConfirmation({ title: 'Delete?', confirmLabel: 'Delete' }),
    );

    await pressButton('Cancel');

    expect(await result).toBe(false);
  });

  it('keeps a prompt open while its text is invalid', async () => {
    const dialogs = renderOverlays();
    startDialog(() => dialogs.askText({ title: 'Rename', label: 'Name', initialValue: '  ' }));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Required');
  });

  it('aborts a running task on Cancel, and resolves to undefined', async () => {
    const dialogs = renderOverlays();
    function* runForever() {
      for (;;) yield 0;
    }
    const result = startDialog(() =>
      dialogs.runWithProgress({ title: 'Working' }, (options) =>
        runInSlices(runForever(), options),
      ),
    );

    await pressButton('Cancel');

    await act(async () => expect(await result).toBeUndefined());
    expect(screen.queryByText('Working')).toBeNull();
  });
});

describe('a toast', () => {
  function ToastButton() {
    const showToast = useToast();
    return <Button label="Show" onPress={() => showToast({ message: 'Saved' })} />;
  }

  it('does not restart its timeout after a dialog', async () => {
    const dialogs = renderOverlays(<ToastButton />);
    await pressButton('Show');
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

    startDialog(() => dialogs.showAlert({ title: 'Title', message: 'Message' }));
    await pressButton('OK');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(setTimeoutSpy).not.toHaveBeenCalledWith(expect.anything(), 3500);
  });
});

describe('a second sheet', () => {
  function TwoSheets() {
    const [isFirstOpen, setIsFirstOpen] = useState(true);
    return (
      <>
        {isFirstOpen && <Sheet title="First" onClose={() => setIsFirstOpen(false)} />}
        <Sheet title="Second" onClose={() => {}} />
      </>
    );
  }

  it('is not presented while its sibling is open', () => {
    renderOverlays(<TwoSheets />);

    expect(screen.queryByText('Second')).toBeNull();
  });

  it('is presented once its sibling has closed', async () => {
    renderOverlays(<TwoSheets />);

    await pressButton('Close');

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('hosts the dialogs when it mounts together with its parent', () => {
    const dialogs = renderOverlays(
      <Sheet title="Parent" onClose={() => {}}>
        <Sheet title="Child" onClose={() => {}} />
      </Sheet>,
    );

    startDialog(() => dialogs.showAlert({ title: 'Title', message: 'Message' }));

    const [, childModal] = screen.UNSAFE_getAllByType(Modal);
    expect(within(childModal).getByText('Message')).toBeOnTheScreen();
  });
});

describe('the back button over a sheet', () => {
  it('closes the sheet', async () => {
    const onClose = jest.fn();
    renderOverlays(<Sheet title="Details" onClose={onClose} />);

    await pressBackButton();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('asks first when the sheet has unsaved changes', async () => {
    const onClose = jest.fn();
    renderOverlays(<Sheet title="Details" hasUnsavedChanges onClose={onClose} />);

    await pressBackButton();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('dismisses a dialog above the sheet, and not the sheet', async () => {
    const onClose = jest.fn();
    const dialogs = renderOverlays(<Sheet title="Details" onClose={onClose} />);
    const result = startDialog(() =>
      dialogs.askConfirmation({ title: 'Delete?', confirmLabel: 'Delete' }),
    );

    await pressBackButton();

    expect(await result).toBe(false);
    expect(onClose).not.toHaveBeenCalled();
  });
});
