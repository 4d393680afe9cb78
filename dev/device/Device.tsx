import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { i18n } from '../../src/locales';
import { createFakeServices } from '../fakes';
import { activity } from '../fakes/activity';
import { openNotificationUrl } from '../fakes/notifications';
import { Panel } from '../panel/Panel';
import { Banner } from './Banner';
import { updateDeviceState, useDeviceState } from './deviceStore';

const MAX_PHONE_WIDTH = 500;
const PHONE_INSETS = { top: 47, right: 0, bottom: 24, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const services = createFakeServices();

window.fakeDevice = {
  activity,
  update: updateDeviceState,
  openLink: openNotificationUrl,
  changeLanguage: (language) => i18n.changeLanguage(language),
};

function PanelDrawer() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button className="drawer-toggle" onClick={() => setIsOpen(!isOpen)}>
        {isOpen ? 'Close dev panel' : 'Dev panel'}
      </button>
      {isOpen && (
        <div className="drawer">
          <Panel onRestart={() => location.reload()} />
        </div>
      )}
    </>
  );
}

/** The app on a fake device that fills the window. */
export function Device() {
  const { textScale, hasOverlays } = useDeviceState();
  const { width, height } = useWindowDimensions();
  const insets = width <= MAX_PHONE_WIDTH ? PHONE_INSETS : NO_INSETS;
  return (
    <>
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext value={insets}>
          <App services={services} textScale={textScale} />
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <Banner />
      {hasOverlays && window.parent === window && <PanelDrawer />}
    </>
  );
}
