import { lerp, rectangle, vary, type Kit, type Material, type Profile, type Vec3 } from '../kit';

export interface Glazing {
  reveal: Material;
  bars: Material;
  columns: number;
  rows: number;
  /** Of the reveal, behind the wall's face. */
  depth?: number;
}

const DEPTH = 0.34;

function glaze(
  kit: Kit,
  x0: number,
  x1: number,
  sill: number,
  transom: number,
  top: number,
  glazing: Glazing,
): { z: number; thin: Material } {
  const { columns, rows, depth = DEPTH } = glazing;
  const z = 0.05 - depth;
  const thin = vary(glazing.bars, { shadow: 'thin', texel: 0.3 });
  kit.box(x0, x1, sill - 0.05, sill, -depth, 0, glazing.reveal, 'T');
  for (let i = 1; i < columns; i++) {
    const x = lerp(x0, x1, i / columns);
    kit.bar([x, sill, z], [x, transom, z], i * 2 === columns ? 0.06 : 0.032, 0.05, thin);
  }
  for (let j = 0; j <= rows; j++) {
    const y = lerp(sill + 0.04, transom, j / rows);
    kit.bar([x0, y, z], [x1, y, z], j % rows ? 0.032 : 0.08, 0.056, thin);
  }
  kit.opening(
    rectangle(x0 - 0.02, x1 + 0.02, sill - 0.02, top + 0.02).map(([x, y]): Vec3 => [x, y, -depth]),
  );
  kit.sunShaft(
    [lerp(x0, x1, 0.08), sill + 0.2, z],
    [lerp(x0, x1, 0.92), lerp(transom, top, 0.7), z],
  );
  return { z, thin };
}

const sash = (z: number): Profile => [
  [-0.07, z - 0.04],
  [-0.07, z + 0.04],
  [0, z + 0.04],
];

/** The reveal, sash, bars and fanlight for a hole of `archOutline(x, sill, spring, radius, steps)`. */
export function archedWindow(
  kit: Kit,
  x: number,
  sill: number,
  spring: number,
  radius: number,
  glazing: Glazing,
  steps = 14,
): void {
  const { z, thin } = glaze(kit, x - radius, x + radius, sill, spring, spring + radius, glazing);
  kit.arch(
    x,
    sill,
    spring,
    radius,
    [
      [0, z - 0.05],
      [0, 0],
    ],
    glazing.reveal,
    steps,
  );
  kit.arch(x, sill, spring, radius, sash(z), thin, steps);
  const rib: Profile = [
    [-0.016, z - 0.03],
    [-0.016, z + 0.03],
    [0.016, z + 0.03],
    [0.016, z - 0.03],
  ];
  const large = radius > 1;
  kit.arc(x, spring, radius * 0.36, radius * 0.36, rib, thin, 8);
  if (large) kit.arc(x, spring, radius * 0.7, radius * 0.7, rib, thin, 14);
  const spokes = large ? 8 : 5;
  for (let i = 1; i < spokes; i++) {
    const [dx, dy] = [
      Math.cos((i / spokes) * Math.PI) * radius,
      Math.sin((i / spokes) * Math.PI) * radius,
    ];
    kit.bar([x + dx * 0.36, spring + dy * 0.36, z], [x + dx, spring + dy, z], 0.03, 0.05, thin);
  }
}

/** The reveal, sash and bars for a hole of `rectangle(x0, x1, sill, head)`. */
export function squareWindow(
  kit: Kit,
  x0: number,
  x1: number,
  sill: number,
  head: number,
  glazing: Glazing,
): void {
  const { z, thin } = glaze(kit, x0, x1, sill, head - 0.04, head, glazing);
  const reveal: Profile = [
    [0, z - 0.05],
    [0, 0],
  ];
  kit.run(x0, head, x1, head, reveal, glazing.reveal);
  for (const [profile, material] of [
    [reveal, glazing.reveal],
    [sash(z), thin],
  ] as const) {
    kit.run(x0, sill, x0, head, profile, material);
    kit.run(x1, head, x1, sill, profile, material);
  }
}
