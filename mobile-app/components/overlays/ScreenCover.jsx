import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import Screen from '../layout/Screen';
import Overlay from './Overlay';

const useCoverStore = create(() => ({ coverCount: 0 }));

const changeCoverCount = (delta) =>
  useCoverStore.setState(({ coverCount }) => ({ coverCount: coverCount + delta }));

export const useIsCovered = () => useCoverStore(({ coverCount }) => coverCount > 0);

/**
 * An opaque page above the whole app. Open sheets keep their state underneath, and other sheets
 * do not open until it unmounts.
 *
 * @param {object} props
 * @param {string} props.label The accessible name.
 * @param {() => void} props.onRequestClose Called by Android's back button and by Escape.
 */
export default function ScreenCover({ label, onRequestClose, children }) {
  useLayoutEffect(() => {
    Keyboard.dismiss();
    changeCoverCount(1);
    return () => changeCoverCount(-1);
  }, []);

  return (
    <Overlay label={label} isActive onRequestClose={onRequestClose}>
      <Screen>{children}</Screen>
    </Overlay>
  );
}
