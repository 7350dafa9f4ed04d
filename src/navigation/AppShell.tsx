import { useEffect, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import DialogHost from '../components/Dialogs/DialogHost/DialogHost';
import { useServices, useStores } from '../hooks/useAppContext';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { connectAudioSession } from '../store/connectAudioSession';
import RootNavigator from './RootNavigator';

/** The screens and dialogs. The audio runs only while this is mounted. */
export default function AppShell(): ReactElement {
  const services = useServices();
  const stores = useStores();
  const isLandscape = useIsLandscape();

  useEffect(() => connectAudioSession(services, stores), [services, stores]);

  return (
    <>
      <StatusBar barStyle="light-content" hidden={isLandscape} />
      <RootNavigator />
      <DialogHost />
    </>
  );
}
