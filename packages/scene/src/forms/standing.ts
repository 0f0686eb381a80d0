// The forms that stand on the ledge.
import { material, shade } from '../kit/materials';
import { add, lerp, scaled, toWorld, type Vec3 } from '../kit/maths';
import { LEDGE } from '../kit/measures';
import { fitWithin, type Furnishing } from './furnishing';
import { captionPlate, type FormBuilder } from './hung';

const PLATE_HEIGHT = LEDGE.height + 0.065;
const PLATE_OUT = LEDGE.depth + 0.025;

function footShadow({ kit, washes }: Furnishing, z: number): void {
  const corners = kit.corners([0, LEDGE.height + 0.003, z - 0.03], 0.56, 0.38, [0, 0, -1]);
  washes.push({
    corners,
    extent: [0.28, -0.19, 0.19],
    opening: { halfWidth: 0.1, halfHeight: 0.06, centre: 0 },
    pool: 0,
    shadow: 0.6,
  });
}

export const orb: FormBuilder = (into, exhibit, width, style) => {
  const radius = Math.min(0.36, width * 0.39);
  const centre = 1.3 + radius;
  style.orbStand(into.kit);
  footShadow(into, 0.27);
  into.orbs.push({ exhibit, centre: toWorld(into.kit.frame, [0, centre, 0.27]), radius });
  into.addNotice(exhibit, [0, centre + radius + 0.08, 0.27]);
  captionPlate(into, exhibit, PLATE_HEIGHT, PLATE_OUT, style);
  return { halfWidth: radius, halfHeight: radius, centre };
};

const PAGE_HEIGHT = 0.6;
const UP_THE_PAGE: Vec3 = [0, 0.906, -0.423];
const OFF_THE_PAGE: Vec3 = [0, 0.423, 0.906];
/** Across a page, from the spine: it curves up fastest there. */
const PAGE_FOLDS = [0, 0.025, 0.07, 0.16, 0.95, 1];
const PHOTO_CORNER = material(0x3a2a1c, 'plaster');

const onPage = (x: number, y: number, lift: number): Vec3 =>
  add(add([x, 1.14, 0.34], UP_THE_PAGE, y), OFF_THE_PAGE, lift);
const pageLift = (t: number): number => 0.036 * (1 - Math.exp(-t * 16)) * (t > 0.97 ? 0.1 : 1);

/** An upright photo takes the right page, with its title on the left; a wide one lies across the spread. */
export const album: FormBuilder = (into, exhibit, width, style) => {
  const { kit } = into;
  const { cover, paper, ribbon, rest } = style.album;
  const half = Math.min(width, 1.04) / 2;
  const page = half - 0.025;
  style.lectern(kit);
  footShadow(into, 0.22);
  kit.bar(
    onPage(-half, PAGE_HEIGHT / 2, -0.012),
    onPage(half, PAGE_HEIGHT / 2, -0.012),
    PAGE_HEIGHT + 0.04,
    0.02,
    cover,
    OFF_THE_PAGE,
  );
  kit.bar(
    onPage(-half * 0.8, -0.035, 0.01),
    onPage(half * 0.8, -0.035, 0.01),
    0.025,
    0.09,
    rest,
    OFF_THE_PAGE,
  );
  kit.quad(
    onPage(-0.012, -0.1, 0.07),
    [0.024, 0, 0],
    add(scaled(UP_THE_PAGE, 0.12), OFF_THE_PAGE, -0.04),
    ribbon,
  );
  for (const side of [-1, 1]) {
    for (let fold = 1; fold < PAGE_FOLDS.length; fold++) {
      const [from, to] =
        side < 0
          ? [PAGE_FOLDS[fold], PAGE_FOLDS[fold - 1]]
          : [PAGE_FOLDS[fold - 1], PAGE_FOLDS[fold]];
      const at = (u: number, y: number, lift: number) =>
        onPage(side * lerp(from, to, u) * page, y, pageLift(lerp(from, to, u)) * lift);
      const shaded = shade(paper, 1 - 0.42 * Math.exp(-(from + to) * 9));
      kit.patch((u, v) => at(u, v * PAGE_HEIGHT, 1), 1, 1, shaded);
      kit.patch((u, v) => at(u, 0, v), 1, 1, shaded);
    }
  }

  const spread = exhibit.width / exhibit.height > 1.1;
  const [wide, high] = fitWithin(exhibit, page * (spread ? 1.8 : 0.82), PAGE_HEIGHT * 0.87);
  const middle = spread ? 0 : page * 0.52;
  into.addPrint(exhibit, onPage(middle, PAGE_HEIGHT / 2, 0.042), wide, high, UP_THE_PAGE, spread);
  // The mounts lie under the photo's corners, so that nothing of it is hidden.
  for (const x of [middle - wide / 2 - 0.01, middle + wide / 2 - 0.04]) {
    for (const y of [(PAGE_HEIGHT - high) / 2 - 0.01, (PAGE_HEIGHT + high) / 2 - 0.04])
      kit.quad(onPage(x, y, 0.039), [0.05, 0, 0], scaled(UP_THE_PAGE, 0.05), PHOTO_CORNER);
  }
  if (spread) captionPlate(into, exhibit, PLATE_HEIGHT, PLATE_OUT, style);
  else if (exhibit.caption) {
    into.labels.push({
      text: exhibit.caption,
      corners: kit.corners(
        onPage(-middle, PAGE_HEIGHT * 0.55, 0.041),
        page * 0.8,
        0.26,
        UP_THE_PAGE,
      ),
      ink: '#291a0d',
      voice: 'prompt',
    });
  }
  return { halfWidth: half, halfHeight: 0.3, centre: 1.36 };
};
