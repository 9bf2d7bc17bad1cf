import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { DateField } from '../../components/DateField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useServices } from '../../libs/hooks/useServices';
import { useSwipes } from '../../libs/hooks/useSwipes';
import { spacing } from '../../libs/theme';
import {
  buildSellerMessage,
  getCollectionInterval,
  MIN_OFFER_GBP,
} from '../../libs/utils/offer.utils';
import { showToast } from '../../libs/utils/toast.utils';
import {
  createMessageSchema,
  getMessageFormValues,
  type MessageTerms,
} from './message-form.utils';
import { MessageActions } from './MessageActions';
import { MessagePreview } from './MessagePreview';
import { OfferField } from './OfferField';
import { useContactSeller } from './useContactSeller';
import type { MessageSubject } from './useMessageSubject';

interface MessageComposerProps {
  header: ReactNode;
  subject: MessageSubject;
}

export const MessageComposer = ({ header, subject }: MessageComposerProps) => {
  const { listing, valuation, unsavedCard } = subject;
  const navigation = useNavigation();
  const { clipboard, haptics } = useServices();
  const { saveCard, getSwipe } = useSwipes();
  const isOffline = useIsOffline();
  const contact = useContactSeller(subject);
  const [copiedMessage, setCopiedMessage] = useState<string>();

  const schema = createMessageSchema(listing.askingGBP);
  const { control, handleSubmit, watch } = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema),
    values: getMessageFormValues(subject),
    resetOptions: { keepDirtyValues: true },
  });
  const offer = useController({ control, name: 'offerGBP' });
  const collection = useController({ control, name: 'collectAt' });
  const validTerms = schema.safeParse(watch()).data;
  const message = validTerms
    ? buildSellerMessage(validTerms.offerGBP, validTerms.collectAt)
    : null;
  const collectionInterval = getCollectionInterval(new Date());

  const copyMessage = ({ offerGBP, collectAt }: MessageTerms) => {
    const text = buildSellerMessage(offerGBP, collectAt);
    clipboard.setText(text);
    setCopiedMessage(text);
  };

  const openListing = () =>
    navigation.navigate('ListingBrowser', { url: listing.sourceUrl });

  const handleCopy = handleSubmit(terms => {
    copyMessage(terms);
    haptics.triggerFeedback('success');
    showToast('success', 'Message copied');
  });

  const handleContact = handleSubmit(terms => {
    // The terms may have changed since Copy, and the stored ones must be those sent.
    copyMessage(terms);
    contact.mutate(terms, { onSuccess: openListing });
  });

  const handleOpenAnyway = () => {
    if (unsavedCard && !getSwipe(listing.id)) {
      saveCard(unsavedCard);
    }
    openListing();
  };

  return (
    <Screen
      scrollable
      footerDivider
      contentStyle={styles.content}
      header={
        <>
          {header}
          {isOffline && (
            <OfflineBanner
              message="Offline — reconnect to send it"
              style={styles.banner}
            />
          )}
        </>
      }
      footer={
        <MessageActions
          isCopied={message === copiedMessage}
          isOffline={isOffline}
          isContacting={contact.isPending}
          contactError={contact.error}
          onCopy={handleCopy}
          onOpen={copiedMessage ? handleContact : openListing}
          onOpenAnyway={handleOpenAnyway}
        />
      }
    >
      {listing.askingGBP < MIN_OFFER_GBP ? (
        <Banner icon="gift-outline" message="Under £1, so no offer needed" />
      ) : (
        <OfferField
          askingGBP={listing.askingGBP}
          valuation={valuation}
          value={offer.field.value}
          error={offer.fieldState.error?.message}
          onChange={offer.field.onChange}
        />
      )}
      <DateField
        label="Collection"
        labelVariant="bodyStrong"
        mode="datetime"
        value={collection.field.value}
        minimumDate={collectionInterval.start}
        maximumDate={collectionInterval.end}
        error={collection.fieldState.error?.message}
        onChange={collection.field.onChange}
      />
      <MessagePreview message={message} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.xl },
  content: { gap: spacing.xl },
});
