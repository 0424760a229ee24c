// A page that offers the browser twins to the tests, with no screens between.
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { deviceContract } from '../../__tests__/support/deviceContract';
import { device } from '../../src/device';
import BarcodeCamera from '../../src/device/BarcodeCamera';
import DatePicker from '../../src/device/DatePicker';
import { readPosition } from '../../src/device/location';
import { watchNetwork } from '../../src/device/network';
import PdfView from '../../src/device/PdfView';
import { requestCamera } from '../../src/device/permissions';
import { shareFile } from '../../src/device/share';
import { watchSignInLink } from '../../src/device/signInLink';
import { pickSpreadsheet } from '../../src/device/spreadsheet';

const views = { BarcodeCamera, DatePicker, PdfView };
const root = createRoot(document.querySelector('main'));
const events = [];

window.twins = {
  device,
  deviceContract,
  pickSpreadsheet,
  readPosition,
  requestCamera,
  shareFile,
  watchNetwork,
  watchSignInLink,
  events,
  record: event => events.push(event),
  show: (name, props) =>
    root.render(
      name &&
        createElement(views[name], {
          style: { height: window.innerHeight },
          ...props,
        }),
    ),
};

navigator.serviceWorker.register('/service-worker.js');
