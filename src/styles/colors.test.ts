import {darkColors, lightColors} from './colors';

const getChannelLuminance = (color: string, offset: number) => {
  const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
};

const getLuminance = (color: string) =>
  0.2126 * getChannelLuminance(color, 1) +
  0.7152 * getChannelLuminance(color, 3) +
  0.0722 * getChannelLuminance(color, 5);

/** The WCAG 2 contrast ratio. */
const getContrastRatio = (foreground: string, background: string) => {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const SURFACE_ROLES = ['background', 'surface', 'surfaceVariant'] as const;
const TEXT_ROLES = ['onSurface', 'onSurfaceVariant', 'primary', 'secondary', 'error'] as const;
const TEXT_PAIRS = [
  ...TEXT_ROLES.flatMap((textRole) => SURFACE_ROLES.map((surfaceRole) => [textRole, surfaceRole] as const)),
  ['onAppBar', 'appBar'],
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['primary', 'primaryContainer'],
  ['onSecondaryContainer', 'secondaryContainer'],
  ['onSecondaryContainer', 'surface'],
  ['onTertiaryContainer', 'tertiaryContainer'],
  ['onErrorContainer', 'errorContainer'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ['favorite', 'pictureControl'],
] as const;

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('keeps %s on %s at 4.5:1', (textRole, surfaceRole) => {
    expect(getContrastRatio(colors[textRole], colors[surfaceRole])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(SURFACE_ROLES)('keeps outlines on %s at 3:1', (surfaceRole) => {
    expect(getContrastRatio(colors.outline, colors[surfaceRole])).toBeGreaterThanOrEqual(3);
  });
});
