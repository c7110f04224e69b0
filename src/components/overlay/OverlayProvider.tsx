import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {Modal, StyleSheet, View, type ModalProps} from 'react-native';
import {ModalToastHost, RootToastHost} from './toast';

const ALL_ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape-left',
  'landscape-right',
];

interface Layer {
  /** Called by Android's back button while this layer is the topmost. */
  onClose(): void;
  children: ReactNode;
}

/** Keyed by React id. Insertion order is the stacking order. */
type LayerMap = ReadonlyMap<string, Layer>;

const SetLayersContext = createContext<Dispatch<
  SetStateAction<LayerMap>
> | null>(null);

/**
 * Hosts the toast, and every sheet and dialog in a single `Modal`: iOS cannot
 * present a modal while a sibling is presented or being dismissed.
 *
 * Their content renders here, so this belongs below the safe-area, store and
 * services providers, and that content cannot read a screen's own contexts.
 */
export function OverlayProvider({children}: {children: ReactNode}) {
  const [layers, setLayers] = useState<LayerMap>(new Map());
  const entries = [...layers];
  const topLayer = entries.at(-1)?.[1];
  return (
    <SetLayersContext value={setLayers}>
      <View
        collapsable={false}
        style={styles.content}
        aria-hidden={topLayer !== undefined}>
        {children}
      </View>
      <RootToastHost />
      {topLayer && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={ALL_ORIENTATIONS}
          onRequestClose={topLayer.onClose}>
          {entries.map(([id, layer]) => (
            <View
              key={id}
              collapsable={false}
              style={StyleSheet.absoluteFill}
              aria-hidden={layer !== topLayer}>
              {layer.children}
            </View>
          ))}
          <ModalToastHost />
        </Modal>
      )}
    </SetLayersContext>
  );
}

/** Renders `children` over the whole app for as long as it is mounted. */
export function OverlayLayer({onClose, children}: Layer) {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  if (!setLayers) {
    throw new Error('OverlayLayer requires an OverlayProvider ancestor.');
  }
  useLayoutEffect(() => {
    setLayers(layers => new Map(layers).set(id, {onClose, children}));
  }, [id, setLayers, onClose, children]);
  useLayoutEffect(
    () => () =>
      setLayers(layers => new Map([...layers].filter(([key]) => key !== id))),
    [id, setLayers],
  );
  return null;
}

const styles = StyleSheet.create({content: {flex: 1}});
