import type { ListingResponse } from '../../api';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/flip/Section';
import { Panel } from '../../components/Panel';

interface SellerDescriptionProps {
  listing: ListingResponse;
}

export const SellerDescription = ({
  listing: { description, sellerDisplay },
}: SellerDescriptionProps) => (
  <Section title="From the seller" note={sellerDisplay}>
    <Panel>
      <AppText
        selectable
        variant="subhead"
        color={description ? 'text' : 'textSecondary'}
      >
        {description || "The seller didn't write a description."}
      </AppText>
    </Panel>
  </Section>
);
