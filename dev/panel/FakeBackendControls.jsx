import { useState } from 'react';
import PanelButton from './PanelButton';

const DELAY_MS = 3000;

export default function FakeBackendControls({ fakeBackend }) {
  const [isDelayed, setIsDelayed] = useState(false);
  const [isFailing, setIsFailing] = useState(false);

  function toggleDelay() {
    fakeBackend.setDelay(isDelayed ? 0 : DELAY_MS);
    setIsDelayed(!isDelayed);
  }

  function toggleFailure() {
    fakeBackend.setFailure(isFailing ? null : { code: 'unavailable' });
    setIsFailing(!isFailing);
  }

  return (
    <>
      <PanelButton label="Delay" isOn={isDelayed} onPress={toggleDelay} />
      <PanelButton label="Fail" isOn={isFailing} onPress={toggleFailure} />
      <PanelButton label="401" onPress={fakeBackend.expireSessions} />
    </>
  );
}
