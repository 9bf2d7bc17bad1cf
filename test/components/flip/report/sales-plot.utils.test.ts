import {
  calculateSalesPlotLayout,
  LABEL_HEIGHT,
  PLOT_HEIGHT,
} from '../../../../src/components/flip/report/sales-plot.utils';

const plotData = {
  sales: [
    { priceGBP: 220, soldAt: '2027-01-09' },
    { priceGBP: 200, soldAt: '2026-11-25' },
    { priceGBP: 180, soldAt: '2026-10-11' },
  ],
  soldMedianGBP: 200,
  askingGBP: 100,
  priceRange: { lowGBP: 190, highGBP: 210 },
  computedAt: '2027-01-09T11:00:00Z',
};

test('positions sales by date over the 90 days before the valuation', () => {
  const { points } = calculateSalesPlotLayout(plotData);

  expect(points.map(point => point.xPercent)).toEqual([98, 50, 2]);
});

test('scales prices from the highest sale down to the asking price', () => {
  expect(calculateSalesPlotLayout(plotData)).toMatchObject({
    rangeTopY: 25,
    medianY: 34,
    rangeBottomY: 43,
    askingY: 124,
  });
});

test('keeps an asking price above every sale inside the plot', () => {
  expect(
    calculateSalesPlotLayout({ ...plotData, askingGBP: 400 }).askingY,
  ).toBe(16);
});

test.each([
  [199, LABEL_HEIGHT],
  [201, -LABEL_HEIGHT],
])('separates the labels at an asking price of %p', (askingGBP, expected) => {
  const layout = calculateSalesPlotLayout({ ...plotData, askingGBP });

  expect(layout.askingLabelY - layout.medianLabelY).toBeCloseTo(expected);
});

test('centres the plot when every price is equal', () => {
  const { medianY } = calculateSalesPlotLayout({
    ...plotData,
    sales: [{ priceGBP: 200, soldAt: '2027-01-09' }],
    priceRange: { lowGBP: 200, highGBP: 200 },
    askingGBP: 200,
  });

  expect(medianY).toBe(PLOT_HEIGHT / 2);
});
