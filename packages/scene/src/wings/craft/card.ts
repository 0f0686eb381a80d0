import picture from './picture.jpg';

export const card = { hue: 42, picture };
