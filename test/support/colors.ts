const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns the red, green and blue of #RRGGBB, each in [0, 1]. */
function parseChannels(hexColor: string): number[] {
  return hexColor.match(/\w\w/g)!.map(digits => parseInt(digits, 16) / 255);
}

function computeLuminance(hexColor: string): number {
  return parseChannels(hexColor)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    )
    .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index]!, 0);
}

/** Returns the WCAG contrast ratio. */
export function computeContrast(lightColor: string, darkColor: string): number {
  return (
    (computeLuminance(lightColor) + 0.05) / (computeLuminance(darkColor) + 0.05)
  );
}

/** Returns the channels of `color` at `opacity` over `backgroundColor`. */
export function blendColors(
  color: string,
  opacity: number,
  backgroundColor: string,
): number[] {
  const background = parseChannels(backgroundColor);
  return parseChannels(color).map(
    (value, index) => value * opacity + background[index]! * (1 - opacity),
  );
}
