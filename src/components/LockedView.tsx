import { BenefitList } from './BenefitList';
import type { IconName } from './Icon';
import { Panel } from './Panel';
import { StateView } from './StateView';

interface LockedViewProps {
  icon: IconName;
  title: string;
  message: string;
  benefits: readonly string[];
  onUpgrade: () => void;
}

/** Replaces a subscriber feature for a free user. */
export const LockedView = ({
  benefits,
  onUpgrade,
  ...stateProps
}: LockedViewProps) => (
  <StateView
    {...stateProps}
    action={{
      label: 'Upgrade',
      variant: 'accent',
      icon: 'lock-closed',
      onPress: () => onUpgrade(),
    }}
  >
    <Panel>
      <BenefitList benefits={benefits} />
    </Panel>
  </StateView>
);
