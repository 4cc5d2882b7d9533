import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { focusWithin } from './focus';
import { space } from './tokens';

// React Native's type declarations lack this method.
type Scroll = ScrollView & { getInnerViewRef(): View };

const ErrorsContext = createContext<{ scroll: RefObject<Scroll | null>; marked: Set<View> } | null>(null);

interface Props extends ScrollViewProps {
  as?: ComponentType<ScrollViewProps & { ref?: Ref<ScrollView> }>;
}

/** A scroll view that knows which of its fields show an error. */
export function ErrorScrollView({ as: Scrolling = ScrollView, ...props }: Props): ReactElement {
  const scroll = useRef<Scroll>(null);
  const [errors] = useState(() => ({ scroll, marked: new Set<View>() }));
  return (
    <ErrorsContext value={errors}>
      <Scrolling {...props} ref={scroll} />
    </ErrorsContext>
  );
}

/** The ref for the view that holds a control and its error. */
export function useErrorMark(error: string | undefined): RefObject<View | null> {
  const marked = use(ErrorsContext)?.marked;
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!error || !view) return;
    marked?.add(view);
    return () => void marked?.delete(view);
  }, [error, marked]);
  return ref;
}

const placeOf = (view: View, content: View) =>
  new Promise<{ view: View; x: number; y: number }>((resolve) =>
    view.measureLayout(content, (x, y) => resolve({ view, x, y })),
  );

async function showFirst(marked: Set<View>, scroll: Scroll) {
  const places = await Promise.all([...marked].map((view) => placeOf(view, scroll.getInnerViewRef())));
  const [first] = places.sort((a, b) => a.y - b.y || a.x - b.x);
  if (!first) return;
  scroll.scrollTo({ y: Math.max(0, first.y - space.xxl), animated: false });
  focusWithin(first.view);
}

/** Scrolls to the topmost error and focuses its control, each time `refusals` rises. */
export function useShowFirstError(refusals: number): void {
  const errors = use(ErrorsContext);
  useEffect(() => {
    if (refusals > 0 && errors?.scroll.current) void showFirst(errors.marked, errors.scroll.current);
  }, [refusals, errors]);
}
