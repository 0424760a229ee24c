import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { createListeners } from '../../src/domain/listeners';
import { createChanges } from '../../src/store/actions/changes';
import { useAsync } from '../../src/store/useAsync';
import { useSelected, WorkspaceContext } from '../../src/store/workspace';

const mountHook = (hook, initialProps) => {
  const silent = createListeners();
  const changes = createChanges({
    replica: silent,
    sync: silent,
    directoryLoaded: new Promise(() => {}),
  });
  const workspace = { changes, room: 'Hall', count: 0 };
  const focus = createListeners();
  const navigation = {
    isCovered: false,
    isFocused: () => !navigation.isCovered,
    addListener: (event, listener) => focus.subscribe(listener),
  };
  const wrapper = ({ children }) => (
    <WorkspaceContext value={workspace}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </WorkspaceContext>
  );
  const set = fields => {
    Object.assign(workspace, fields);
    changes.announce();
  };
  return {
    ...renderHook(hook, { wrapper, initialProps }),
    set,
    changes,
    navigation,
    focus,
  };
};

const mountRoom = () => {
  const drawn = [];
  const mounted = mountHook(() =>
    drawn.push(useSelected(({ room }) => ({ room })).room),
  );
  return { ...mounted, drawn };
};

test('a component draws only for what it selects, and once for one save', async () => {
  const { set, changes, drawn } = mountRoom();
  act(() => set({ count: 1 }));
  expect(drawn).toEqual(['Hall']);

  await changes.together(async () => {
    await act(async () => set({ room: 'Attic' }));
    await act(async () => set({ room: 'Den' }));
  });
  await act(async () => {});
  expect(drawn).toEqual(['Hall', 'Den']);
});

test('a covered screen catches up when it is shown', () => {
  const { set, navigation, focus, drawn } = mountRoom();
  navigation.isCovered = true;
  act(() => set({ room: 'Attic' }));
  expect(drawn).toEqual(['Hall']);
  navigation.isCovered = false;
  act(() => focus.tell());
  expect(drawn).toEqual(['Hall', 'Attic']);
});

test('async work never shows another subject’s answer, or an overtaken one', async () => {
  const calls = [];
  const load = () =>
    new Promise((resolve, reject) => calls.push({ resolve, reject }));
  const { result, rerender } = mountHook(
    ({ id, refreshOn }) => useAsync(load, [id], { refreshOn }),
    { id: 'a', refreshOn: 0 },
  );
  await act(async () => calls[0].resolve('first a'));
  rerender({ id: 'a', refreshOn: 1 });
  expect(result.current.data).toBe('first a');

  rerender({ id: 'b', refreshOn: 1 });
  await act(async () => calls[1].resolve('second a'));
  expect(result.current.data).toBeUndefined();

  await act(async () => calls[2].reject(new Error('No signal')));
  expect(result.current.error.message).toBe('No signal');
  act(() => result.current.reload());
  expect(result.current.error).toBeUndefined();
  await act(async () => calls[3].resolve('b'));
  expect(result.current.data).toBe('b');
  expect(calls).toHaveLength(4);
});
