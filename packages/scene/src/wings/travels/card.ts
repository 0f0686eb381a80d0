import picture from './picture.jpg';

export const card = { hue: 210, picture };
