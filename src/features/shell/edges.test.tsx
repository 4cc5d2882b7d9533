import { readdirSync } from 'node:fs';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter, Dimensions, Platform, StyleSheet } from 'react-native';
import { press, startApp } from '@test/render-app';
import { newItem } from '@/domain/records';
import { saveItem } from '@/journal/edits';

const INSETS = { top: 59, right: 0, bottom: 48, left: 0 };

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => ({ top: 59, right: 0, bottom: 48, left: 0 }),
}));

type Node = typeof screen.root;

/** The screens that take no id. A new one is checked by itself. */
const addresses = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/[[_+]/.test(file))
  .map((file) => `/${file.replace(/^\(tabs\).|(index)?\.tsx$/g, '')}`);

const leavesRoom = ({ props }: Node) =>
  [props.style, props.contentContainerStyle].some((style) => {
    const { paddingBottom = 0 } = (typeof style === 'object' && StyleSheet.flatten(style)) || {};
    return paddingBottom >= INSETS.bottom;
  });

const around = (node: Node | null): Node[] => (node ? [node, ...around(node.parent)] : []);

if (Platform.OS === 'ios')
  it.each([390, 1200])('every screen ends above the home bar, in a window %d wide', async (width) => {
    Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
    await startApp();
    const unsafe: string[] = [];
    for (const address of addresses) {
      act(() => router.navigate(address));
      await screen.findAllByRole('heading');
      const page = screen.UNSAFE_root.findAll(
        ({ type, props }) => typeof type === 'string' && props.role === 'main',
      )
        .filter((node) => !around(node).some(({ props }) => props['aria-hidden']))
        .at(-1)!;
      const inTabs = around(page).find(({ props }) => props.tabBar);
      const foot = inTabs
        ? inTabs.findAll((node) => !around(node).some(({ props }) => props.role === 'main'))
        : (page ?? screen.UNSAFE_root).findAll(() => true);
      if (!foot.some(leavesRoom)) unsafe.push(address);
      if (router.canDismiss()) act(router.dismissAll);
    }
    expect(addresses).toContain('/deleted');
    expect(unsafe).toEqual([]);
  });

if (Platform.OS === 'android')
  it('Back ends a selection before it leaves the app', async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp');
    await saveItem(await startApp(), newItem({ name: 'Head' }));
    await press('More');
    await press('Select items');
    await screen.findByText('0 selected');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await waitFor(() => expect(screen.queryByText('0 selected')).toBeNull());
    expect(exit).not.toHaveBeenCalled();
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(exit).toHaveBeenCalled();
  });
