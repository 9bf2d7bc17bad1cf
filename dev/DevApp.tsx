import { useState } from 'react';

import { App } from '../src/App';
import { ThemeProvider } from '../src/providers/ThemeProvider';
import type { DeviceServices } from '../src/services/device.types';
import {
  createFakeBilling,
  type PurchaseOutcome,
} from './billing/fake-billing.service';
import {
  PurchaseOutcomePrompt,
  type PurchaseOutcomePromptProps,
} from './billing/PurchaseOutcomePrompt';

interface DevAppProps {
  services: Omit<DeviceServices, 'billing'>;
}

/** The app with the fake Billing, which asks the developer for each purchase's outcome. */
export const DevApp = ({ services }: DevAppProps) => {
  const [prompt, setPrompt] = useState<PurchaseOutcomePromptProps | null>(null);
  const [servicesWithBilling] = useState(() => ({
    ...services,
    billing: createFakeBilling(services.storage, async productId => {
      const outcome = await new Promise<PurchaseOutcome>(onChoose =>
        setPrompt({ productId, onChoose }),
      );
      setPrompt(null);
      return outcome;
    }),
  }));

  return (
    <>
      <App services={servicesWithBilling} />
      {prompt && (
        <ThemeProvider>
          <PurchaseOutcomePrompt {...prompt} />
        </ThemeProvider>
      )}
    </>
  );
};
