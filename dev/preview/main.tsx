import { createRoot } from 'react-dom/client';

import { DevApp } from '../DevApp';
import { browserServices } from './browser-services';

createRoot(document.getElementById('root')!).render(
  <DevApp services={browserServices} />,
);
