const shared = {
  primary: '#9D00FF',
  primaryPressed: '#7B00CC',
  deep: '#5C0099',
  onPrimary: '#FFFFFF',
  onPrimaryQuiet: '#F0DEFF',
  glass: 'rgba(255, 255, 255, 0.16)',
  shade: 'rgba(20, 10, 31, 0.26)',
  pointsFill: '#FFA400',
  pendingFill: '#FFE7BD',
  onPointsFill: '#241433',
  dangerFill: '#C81A34',
  scrim: 'rgba(20, 10, 31, 0.6)',
};

export const palettes = {
  light: {
    ...shared,
    page: '#FBF7FF',
    card: '#FFFFFF',
    text: '#241433',
    quiet: '#665A73',
    line: '#E9E0F2',
    fieldLine: '#9A8CA8',
    link: '#7B00CC',
    tint: '#F5E6FF',
    points: '#8A5200',
    pointsTint: '#FFF2D9',
    campaign: '#B81873',
    campaignTint: '#FDE6F3',
    good: '#0B7A4B',
    goodTint: '#E2F6EC',
    bad: '#C81A34',
    badTint: '#FDE9EC',
    neutralTint: '#F1ECF6',
  },
  dark: {
    ...shared,
    page: '#140A1F',
    card: '#221433',
    text: '#F6EFFC',
    quiet: '#BDB0CB',
    line: '#3A2950',
    fieldLine: '#7C6A92',
    link: '#D4A0FF',
    tint: '#37194F',
    points: '#FFC55C',
    pointsTint: '#3D2A0C',
    campaign: '#FF7CC4',
    campaignTint: '#47143F',
    good: '#5BD69B',
    goodTint: '#12332A',
    bad: '#FF8A9A',
    badTint: '#43161F',
    neutralTint: '#2E2040',
    scrim: 'rgba(0, 0, 0, 0.75)',
  },
};

export const gradients = {
  header: [shared.deep, shared.primaryPressed, shared.primary],
  scout: ['#3B2A9E', '#6247E0'],
  guard: [shared.deep, shared.primary],
  queen: [shared.deep, '#C01C7B'],
};

/** A meaning (neutral, brand, points, campaign, good or bad) as an ink and the wash behind it. */
export function toneColors(colors, tone) {
  if (tone === 'brand') return { ink: colors.link, wash: colors.tint };
  if (tone === 'neutral') return { ink: colors.quiet, wash: colors.neutralTint };
  return { ink: colors[tone], wash: colors[`${tone}Tint`] };
}
