import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Path } from 'react-native-svg';
import { press, startApp } from '@test/render-app';
import { newItem, newPurchase } from '@/domain/records';
import { saveItem } from '@/journal/edits';
import { LIGHT } from '@/ui/tokens';

const COMPILING_ECHARTS_MS = 300_000;
const hidden = { includeHiddenElements: true };

const shapesIn = (chart: number, colour: string) =>
  screen
    .getAllByTestId('chart', hidden)
    [chart]!.findAll((node) => node.type === Path && node.props.fill === colour);

test(
  'Finance starts at zero, then draws both charts natively, and a bar or a slice opens its items',
  async () => {
    const journal = await startApp('/finance');
    await screen.findByText('Add a purchase to see spending');
    const purchase = newPurchase({ totalPrice: 300_00, orderDate: '2019-06-15' });
    await act(() => saveItem(journal, newItem({ name: 'Spring head', purchase })));
    await screen.findByRole('link', { name: 'Total spent: $300.00' });

    fireEvent(await screen.findByTestId('bars'), 'layout', { nativeEvent: { layout: { width: 324 } } });
    await waitFor(() => expect(shapesIn(0, LIGHT.accent)).toHaveLength(1), { timeout: COMPILING_ECHARTS_MS });
    await waitFor(() => expect(shapesIn(1, LIGHT.accent)).toHaveLength(1));

    await press('June 2019: $300.00', 'link');
    await screen.findByRole('link', { name: /Spring head/ });
    await press('Back');

    const pie = await screen.findByTestId('pan-responder-handler', hidden);
    const touch = {
      nativeEvent: { locationX: 150, locationY: 90, touches: [] },
      touchHistory: { touchBank: [], numberActiveTouches: 0 },
    };
    act(() => {
      pie.props.onResponderGrant(touch);
      pie.props.onResponderRelease(touch);
    });
    await screen.findByRole('heading', { name: 'Heads' });
  },
  COMPILING_ECHARTS_MS,
);
