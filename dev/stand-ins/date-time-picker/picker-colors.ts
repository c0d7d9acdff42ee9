/** The iOS system colors, since this picker takes the place of the system's. */
export const PICKER_COLORS = {
  light: { label: '#000000', secondaryLabel: '#3C3C4399', selection: '#7676801F', onAccent: '#FFFFFF' },
  dark: { label: '#FFFFFF', secondaryLabel: '#EBEBF599', selection: '#7676803D', onAccent: '#000000' },
};
