// What every wing has in common, so that any slot takes any form and any place any door. In metres.

export const EYE_HEIGHT = 1.6;

/** A ledge runs under every slot of a room, for albums and orbs. */
export const LEDGE = { height: 0.92, depth: 0.4 };

/** From the ledge to `top`, a slot's wall is flat and no further out than `wallDepth`. */
export const SLOT = { centre: 1.72, lamp: 2.5, top: 2.6, wallDepth: 0.012 };

/** In a gallery, a place takes a door, a painting or an ornament. Its wall is flat from the floor up. */
export const PLACE = { width: 1.9, height: 3.1, depth: 0.35, centre: 1.8, lamp: 2.9 };
