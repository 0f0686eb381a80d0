export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const DESKTOP = { viewport: { width: 1280, height: 720 }, hasTouch: false };

/** For where size does not matter, since software WebGL pays for every pixel. */
export const SMALL = { viewport: { width: 640, height: 400 }, hasTouch: true };

export const PHONE_AND_DESKTOP = Object.entries({ phone: PHONE, desktop: DESKTOP });
