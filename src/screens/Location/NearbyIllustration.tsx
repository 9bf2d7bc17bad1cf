import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { IllustrationFrame } from '../../components/IllustrationFrame';
import { radii, spacing, useTheme } from '../../libs/theme';

const SIZE = 320;
const CENTER = SIZE / 2;
const MAP_RADIUS = 144;

const PARKS_PATH =
  'M28 112l62-14 12 56-70 16zM214 32l52 14 10 52-58 10zM126 250l62-8 6 62-58 4z';
const MAIN_ROADS_PATH =
  'M0 186c90-26 190-34 320-70M84 0c14 110 30 210 44 320M204 0c10 90 2 200-2 320';
const SIDE_ROADS_PATH =
  'M0 108 208 62M0 262c110-14 210-30 320-40M150 0l16 238M258 130l20 150M48 174l14 130M208 118l112-22M206 184l114-14';
const PIN_PATH =
  'M160 166c-14-16-22-27-22-38a22 22 0 0 1 44 0c0 11-8 22-22 38z';

const PROFIT_LABELS = [
  { text: '+£105', top: 62, left: 48 },
  { text: '+£31', top: 96, left: 226 },
  { text: '+£48', top: 196, left: 30 },
  { text: '+£72', top: 222, left: 184 },
];

export const NearbyIllustration = () => {
  const { colors, cardShadow } = useTheme();
  return (
    <IllustrationFrame
      label="Example: a map with four profitable flips around your location."
      width={SIZE}
      height={SIZE}
    >
      <Svg width={SIZE} height={SIZE}>
        <Defs>
          <ClipPath id="map-outline">
            <Circle cx={CENTER} cy={CENTER} r={MAP_RADIUS} />
          </ClipPath>
        </Defs>
        <Circle cx={CENTER} cy={CENTER} r={MAP_RADIUS} fill={colors.surface} />
        <G clipPath="url(#map-outline)" fill="none">
          <Path d={PARKS_PATH} fill={colors.profit} fillOpacity={0.14} />
          <Path
            d={MAIN_ROADS_PATH}
            stroke={colors.background}
            strokeWidth={10}
          />
          <Path
            d={SIDE_ROADS_PATH}
            stroke={colors.background}
            strokeWidth={4}
          />
        </G>
        <G fill={colors.accent} fillOpacity={0.1}>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={108}
            stroke={colors.accent}
            strokeWidth={2}
            strokeDasharray="1 7"
            strokeLinecap="round"
          />
          <Circle cx={CENTER} cy={CENTER} r={64} />
          <Circle cx={CENTER} cy={CENTER} r={26} />
        </G>
        <Path d={PIN_PATH} fill={colors.accent} />
        <Circle cx={CENTER} cy={128} r={8} fill={colors.background} />
      </Svg>
      {PROFIT_LABELS.map(({ text, ...position }) => (
        <View
          key={text}
          style={[
            styles.label,
            position,
            cardShadow,
            { backgroundColor: colors.background, borderColor: colors.border },
          ]}
        >
          <AppText variant="bodyStrong" color="profit" allowFontScaling={false}>
            {text}
          </AppText>
        </View>
      ))}
    </IllustrationFrame>
  );
};

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    borderWidth: 1,
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
