import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useSheet } from '@/hooks/use-sheet';
import { pressButton } from '@/test/drivers/controls';
import { settleApp } from '@/test/render-app';
import { renderInShell } from '@/test/render-in-shell';
import { getThanksgivingTime, THANKSGIVING_SERVE_AT } from '@/test/times';

import { Button } from '../button';
import { ConfirmSheet, DateTimeSheet } from '.';

async function openSheet(renderSheet) {
  function Host() {
    const sheet = useSheet();
    return (
      <>
        <Button label="Open" onPress={() => sheet.open()} />
        {renderSheet(sheet)}
      </>
    );
  }
  await renderInShell({ index: Host });
  await pressButton('Open');
}

describe('ConfirmSheet', () => {
  function openConfirmSheet(onConfirm) {
    return openSheet((sheet) => (
      <ConfirmSheet controller={sheet} title="Delete?" message="It goes." confirmLabel="Delete" onConfirm={onConfirm} />
    ));
  }

  it('calls onConfirm only after the native dismissal has finished', async () => {
    const onConfirm = jest.fn();
    await openConfirmSheet(onConfirm);
    let finishDismissal;
    screen.UNSAFE_getByType(TrueSheet).instance.dismiss = () => new Promise((resolve) => (finishDismissal = resolve));

    await pressButton('Delete');
    expect(onConfirm).not.toHaveBeenCalled();

    await settleApp(finishDismissal);
    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('unmounts its content without confirming after a swipe', async () => {
    const onConfirm = jest.fn();
    await openConfirmSheet(onConfirm);

    await settleApp(screen.UNSAFE_getByType(TrueSheet).props.onDidDismiss);

    expect(screen.queryByText('It goes.')).toBeNull();
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('does not repeat onConfirm when it is reopened and cancelled', async () => {
    const onConfirm = jest.fn();
    await openConfirmSheet(onConfirm);

    for (const name of ['Delete', 'Open', 'Cancel']) await pressButton(name);

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });
});

describe('DateTimeSheet', () => {
  it('confirms once, with the last picked value', async () => {
    const onConfirm = jest.fn();
    await openSheet((sheet) => (
      <DateTimeSheet
        controller={sheet}
        title="Serving"
        mode="dateTime"
        value={THANKSGIVING_SERVE_AT}
        onConfirm={onConfirm}
      />
    ));

    for (const hour of [16, 17]) {
      await settleApp(() => fireEvent(screen.getByTestId('date-time-picker'), 'change', getThanksgivingTime(hour)));
    }
    if (Platform.OS === 'ios') await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[getThanksgivingTime(17)]]);
    expect(screen.queryByTestId('date-time-picker')).toBeNull();
  });
});
