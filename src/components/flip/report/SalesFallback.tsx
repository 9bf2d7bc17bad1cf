import { radii } from '../../../libs/theme';
import { LoadingView } from '../../LoadingView';
import { Panel } from '../../Panel';
import { Skeleton } from '../../Skeleton';
import { Note } from '../Note';
import { PLOT_HEIGHT } from './sales-plot.utils';

interface SalesFallbackProps {
  isLoading: boolean;
}

/** Replaces the plot and the list, which a cached page's valuation omits. */
export const SalesFallback = ({ isLoading }: SalesFallbackProps) =>
  isLoading ? (
    <LoadingView label="Loading sales">
      <Skeleton height={PLOT_HEIGHT} radius={radii.panel} />
    </LoadingView>
  ) : (
    <Panel>
      <Note icon="cloud-offline-outline">Reconnect to see these sales.</Note>
    </Panel>
  );
