// The flat things, the same in both frames. All give premultiplied colour.
import { WASH_MARKS } from '../../forms/furnishing';
import { fragmentShader, REFLECTION, vertexShader, type ShaderPair } from './common';

export const SHEETS = { blank: 0, wall: 1, sharp: 2, lettering: 3 };
export const TOUCHES = { none: 0, spine: 1, play: 2 };

/** Lies flat to the screen, so that it is never stretched, and slides towards the eye so that the wall does not cut it. */
const BILLBOARD = /* glsl */ `
vec3 billboard(vec2 corner, float radius, float pull) {
  vec3 right = normalize(vec3(viewProjection[0][0], 0., viewProjection[2][0]));
  vec3 point = position + (right * corner.x + vec3(0., corner.y, 0.)) * radius;
  return mix(point, cameraPosition, min(radius * pull / distance(point, cameraPosition), .5));
}`;

const PHOTO = /* glsl */ `
uniform sampler2D wallSheet, sharpSheet, letteringSheet;
vec4 fromSheet(float sheet, vec2 at) {
  if (sheet > ${SHEETS.sharp}.5) return texture(letteringSheet, at, -.6);
  if (sheet > ${SHEETS.wall}.5) return texture(sharpSheet, at, -.4);
  if (sheet > ${SHEETS.blank}.5) return texture(wallSheet, at, -.4);
  return vec4(.72, .69, .63, 1.);
}`;

/** Photos and lettering, unlit. `look` is the sheet, the touch and the picture's aspect. */
export const prints: ShaderPair = {
  vertexShader: vertexShader(/* glsl */ `
in vec2 corner;
in vec4 cell;
in vec3 look;
out vec4 vAt;
out vec3 vLook;
void main() {
  vAt = vec4(cell.xy + vec2(corner.x, 1. - corner.y) * cell.zw, corner);
  vLook = look;
  gl_Position = viewProjection * vec4(position, 1.);
}`),
  fragmentShader: fragmentShader(/* glsl */ `${PHOTO}
in vec4 vAt;
in vec3 vLook;
void main() {
  pixel = fromSheet(vLook.x, vAt.xy);
  if (vLook.y > ${TOUCHES.spine}.5) {
    // In the corner, where it hides no face.
    vec2 at = (vAt.zw * vec2(vLook.z, 1.) / min(vLook.z, 1.) - .14) * 1.35;
    float blur = fwidth(at.y), ring = length(at) - .125, arrow = max(-at.x - .035, abs(at.y) * .87 + at.x * .5 - .032);
    pixel.rgb = mix(mix(pixel.rgb, vec3(.05), .5 * ease(blur, -blur, ring)), vec3(1.), max(line(abs(ring), .004, blur), ease(blur, -blur, arrow)));
  } else if (vLook.y > ${TOUCHES.none}.5) {
    pixel.rgb *= 1. - .2 * ease(.035, -.01, abs(vAt.z - .5));
  }
}`),
};

/** A glass ball on one quad. `look` is the sheet, the radius and the picture's aspect. */
export const orbs: ShaderPair = {
  vertexShader: vertexShader(/* glsl */ `${BILLBOARD}
in vec2 corner;
in vec4 cell;
in vec3 look;
out vec4 vCell;
out vec3 vAt, vCentre;
void main() {
  vAt = vec3(corner * 2. - 1., look.x);
  vCentre = position;
  // The largest square of the picture. An upright one keeps its top, where the heads are.
  vec2 square = min(vec2(1. / look.z, look.z), 1.);
  vCell = vec4(cell.xy + cell.zw * vec2(.5, square.y * .5), cell.zw * square * vec2(.5, -.5));
  gl_Position = viewProjection * vec4(billboard(vAt.xy, look.y, .8), 1.);
}`),
  fragmentShader: fragmentShader(/* glsl */ `${PHOTO}${REFLECTION}
uniform vec3 orbGlow;
in vec4 vCell;
in vec3 vAt, vCentre;
void main() {
  float radius = length(vAt.xy), bulge = sqrt(max(1. - radius * radius, 0.)), rim = 1. - bulge;
  vec3 c = fromSheet(vAt.z, vCell.xy + clamp(vAt.xy * 1.04, -.99, .99) * vCell.zw).rgb;
  c = mix(c, orbGlow, ease(.78, 1., radius) * .8);
  vec3 toEye = normalize(cameraPosition - vCentre), right = normalize(vec3(toEye.z, 0., -toEye.x));
  vec3 normal = right * vAt.x + cross(toEye, right) * vAt.y + toEye * bulge;
  c += (reflection(vCentre, reflect(-toEye, normal) + 1e-5, 1.) * .5 + (orbGlow + 1.) * .3 * rim) * rim * rim * rim;
  c += .5 * ease(.05, 0., abs(radius - .88)) * ease(.86, 1., dot(vAt.xy / max(radius, .01), vec2(-.6, .8)));
  pixel = vec4(min(c, 1.), 1.) * ease(1., 1. - fwidth(radius) * 1.5, radius);
  // Its corners must not hide an orb behind.
  if (radius > 1.) discard;
}`),
};

const MARKS = WASH_MARKS.map((name, id) => `const int ${name.toUpperCase()} = ${id};`).join('\n');

/**
 * A picture light's pool and the exhibit's shadow. `at` is in metres from the exhibit's middle and
 * from the floor; `shape` is the mark and the opening; `lamp` is the quad's reach, bottom and top, and the pool's strength.
 */
export const washes: ShaderPair = {
  vertexShader: vertexShader(/* glsl */ `
in vec2 corner;
in vec4 shape, lamp;
out vec4 vShape, vPool;
out vec2 vAt;
void main() {
  vec2 at = vec2((corner.x * 2. - 1.) * lamp.x, mix(lamp.y, lamp.z, corner.y));
  vAt = at - vec2(0., shape.w);
  vShape = shape;
  vPool = vec4(corner.x * 2. - 1., 1. - corner.y, lamp.w, 0.);
  gl_Position = viewProjection * vec4(position, 1.);
}`),
  fragmentShader: fragmentShader(/* glsl */ `${MARKS}
uniform vec3 lampColour, orbGlow;
in vec4 vShape, vPool;
in vec2 vAt;
void main() {
  int mark = int(vShape.x + .5);
  float across = vPool.x * vPool.x, fade = ease(1., .3, across), fall = 1. - vPool.y;
  float pool = ease(0., .1, vPool.y - across * .19) * fall * fall * fade / (1. + across / (.3 + 2.4 * vPool.y));
  vec3 light = lampColour * vec3(.44, .43, .34) * pool * vPool.z;
  float shade = 1., edge = boxDistance(vAt, vShape.yz), blur = fwidth(vAt.x) + fwidth(vAt.y);
  if (mark == SHADOW) {
    shade = (1. - .55 * ease(.07, -.04, boxDistance(vAt + vec2(0., .05), vShape.yz))) * (1. - .3 * ease(.035, 0., edge));
  } else if (mark == SPILL) {
    light += vec3(.1, .13, .2) * ease(.2, -.05, edge) * fade;
  } else if (mark == GLOW) {
    light += orbGlow * orbGlow * .33 * ease(.62, 0., dot(vAt, vAt) + .1) * fade;
  } else if (mark == FOOT) {
    shade = 1. - .6 * ease(1., .45, length(vAt));
  } else if (mark != NONE) {
    float drawn = line(abs(edge - .02), .004, blur) * .6;
    if (mark == PLUS) drawn += line(min(boxDistance(vAt, vec2(.07, 0.)), boxDistance(vAt, vec2(0., .07))), .007, blur) * 1.3;
    light += lampColour * .34 * drawn;
  }
  pixel = vec4(light * shade, 1. - shade);
}`),
};

/** Halos and sun shafts, screened on. A halo has a `tint.a` of its radius; a shaft has none, and a `facing` of its normal. */
export const glows: ShaderPair = {
  vertexShader: vertexShader(/* glsl */ `${BILLBOARD}
in vec2 corner;
in vec4 tint, facing;
out vec3 vTint, vAt;
void main() {
  vec3 toEye = cameraPosition - position;
  float edgeOn = smoothstep(.05, .6, abs(dot(normalize(toEye), facing.xyz))) * smoothstep(1., 5., length(toEye));
  vTint = tint.rgb * (tint.a > 0. ? 1. : edgeOn);
  // facing.w is the radius of a hole, which keeps an orb's halo off its picture.
  vAt = vec3(tint.a > 0. ? corner * 2. - 1. : vec2(0.), facing.w * .9 - .06);
  gl_Position = viewProjection * vec4(billboard(vAt.xy, tint.a, 1.1), 1.);
}`),
  fragmentShader: fragmentShader(/* glsl */ `
in vec3 vTint, vAt;
void main() {
  float radius = length(vAt.xy), left = max(1. - radius, 0.);
  pixel = vec4(vTint * (left * left * (.8 + .2 * left) * clamp((radius - vAt.z) * 17. - .02, 0., 1.)), 0.);
}`),
};
