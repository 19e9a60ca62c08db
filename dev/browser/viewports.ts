export const VIEWPORTS = {
  phone: { width: 393, height: 852, insets: { top: 59, bottom: 34, left: 0, right: 0 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  landscape: { width: 852, height: 393, insets: { top: 0, bottom: 21, left: 59, right: 59 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
  desktop: { width: 1440, height: 800, insets: { top: 0, bottom: 0, left: 0, right: 0 } },
};

export type ViewportName = keyof typeof VIEWPORTS;
