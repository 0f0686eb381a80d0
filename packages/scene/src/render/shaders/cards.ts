// The flat things. All give premultiplied colour.
import { fragmentShader, REFLECTION, vertexShader, type ShaderPair } from './common';

export const SHEETS = { blank: 0, wall: 1, sharp: 2, lettering: 3 };

/** Lies flat to the screen, so that it is never stretched, and slides towards the eye so that the wall does not cut it. */
const BILLBOARD = /* glsl */ `
vec3 billboard(vec2 corner, float radius, float pull) {
  vec3 right = normalize(vec3(viewProjection[0][0], 0., viewProjection[2][0]));
  vec3 point = position + (right * corner.x + vec3(0., corner.y, 0.)) * radius;
  return mix(point, cameraPosition, min(radius * pull / distance(point, cameraPosition), .5));
}`;

/** Anisotropic filtering would double a walking frame's cost, so the resting frame takes four samples instead. */
const readSheet = (resting: boolean): string => /* glsl */ `
uniform sampler2D wallSheet, sharpSheet, letteringSheet;
vec4 read(sampler2D sheet, vec2 at) {
#if ${Number(resting)}
  vec2 x = dFdx(at) * .125, y = dFdy(at) * .125;
  return .25 * (texture(sheet, at + x + 3. * y, -1.5) + texture(sheet, at - x - 3. * y, -1.5) + texture(sheet, at + 3. * x - y, -1.5) + texture(sheet, at - 3. * x + y, -1.5));
#else
  return texture(sheet, at, -.7);
#endif
}
vec4 fromSheet(float sheet, vec2 at) {
  if (sheet > ${SHEETS.sharp}.5) return read(letteringSheet, at);
  if (sheet > ${SHEETS.wall}.5) return read(sharpSheet, at);
  if (sheet > ${SHEETS.blank}.5) return read(wallSheet, at);
  return vec4(.72, .69, .63, 1.);
}`;

/** Photos and lettering, unlit. `look` is the sheet, and 1 for a photo that crosses an album's spine. */
export const prints = (resting: boolean): ShaderPair => ({
  vertexShader: vertexShader(/* glsl */ `
in vec2 corner, look;
in vec4 cell;
out vec3 vAt;
flat out float vSheet;
void main() {
  vAt = vec3(cell.xy + vec2(corner.x, 1. - corner.y) * cell.zw, mix(1., corner.x - .5, look.y));
  vSheet = look.x;
  gl_Position = viewProjection * vec4(position, 1.);
}`),
  fragmentShader: fragmentShader(/* glsl */ `${readSheet(resting)}
in vec3 vAt;
flat in float vSheet;
void main() {
  pixel = fromSheet(vSheet, vAt.xy);
  pixel.rgb *= min(.84 + abs(vAt.z) * 8., 1.);
}`),
});

/** A glass ball on one quad. `look` is the sheet, the radius and the picture's aspect. */
export const orbs = (resting: boolean): ShaderPair => ({
  vertexShader: vertexShader(/* glsl */ `${BILLBOARD}
in vec2 corner;
in vec4 cell;
in vec3 look;
out vec4 vAt;
flat out vec4 vCentre;
void main() {
  vec2 onBall = corner * 2. - 1.;
  // The largest square of the picture. An upright one keeps its top, where the heads are.
  vec2 square = min(vec2(1. / look.z, look.z), 1.);
  vAt = vec4(onBall, cell.xy + cell.zw * (vec2(.5, square.y * .5) + onBall * square * vec2(.5, -.5)));
  vCentre = vec4(position, look.x);
  gl_Position = viewProjection * vec4(billboard(onBall, look.y, .8), 1.);
}`),
  fragmentShader: fragmentShader(/* glsl */ `${readSheet(resting)}${REFLECTION}
uniform vec3 orbGlow;
in vec4 vAt;
flat in vec4 vCentre;
void main() {
  float squared = dot(vAt.xy, vAt.xy), rim = max(squared * 2.5 - 1.5, 0.);
  rim *= rim;
  pixel = vec4(mix(fromSheet(vCentre.w, vAt.zw).rgb, orbGlow + rim * .25, rim * .9), 1.);
#if ${Number(resting)}
  float radius = sqrt(squared), bulge = sqrt(max(1. - squared, 0.));
  vec3 toEye = normalize(cameraPosition - vCentre.xyz), right = normalize(vec3(toEye.z, 0., -toEye.x));
  vec3 normal = right * vAt.x + cross(toEye, right) * vAt.y + toEye * bulge;
  pixel.rgb += reflection(vCentre.xyz, reflect(-toEye, normal) + 1e-5, 1.) * .4 * pow(1. - bulge, 3.);
  pixel.rgb += .5 * ease(.05, 0., abs(radius - .88)) * ease(.86, 1., dot(vAt.xy / max(radius, .01), vec2(-.6, .8)));
  pixel = min(pixel, 1.) * ease(1., 1. - fwidth(radius) * 1.5, radius);
#endif
  // Its corners must not hide an orb behind.
  if (squared > 1.) discard;
}`),
});

/**
 * A picture light's pool, and the exhibit's shadow or the light that it spills. `at` is in metres
 * from the middle of the exhibit, whose half sizes are `box`.
 */
export const washes: ShaderPair = {
  vertexShader: vertexShader(/* glsl */ `
uniform vec3 lampColour;
in vec2 corner, at, box;
in vec4 spill;
in float pool;
out vec4 vAt;
flat out vec4 vSpill;
flat out vec3 vPool;
flat out vec2 vBox;
void main() {
  vAt = vec4(at, corner.x * 2. - 1., 1. - corner.y);
  vPool = lampColour * vec3(.44, .43, .34) * pool;
  vSpill = spill;
  vBox = box;
  gl_Position = viewProjection * vec4(position, 1.);
}`),
  fragmentShader: fragmentShader(/* glsl */ `
in vec4 vAt;
flat in vec4 vSpill;
flat in vec3 vPool;
flat in vec2 vBox;
void main() {
  float across = vAt.z * vAt.z, fade = 1. - across, fall = 1. - vAt.w, lit = clamp(vAt.w * 9. - across * 1.7, 0., 1.);
  vec2 beyond = max(abs(vAt.xy) - vBox, 0.);
  float near = max(1. - dot(beyond, beyond) * 40., 0.), close = near * near;
  float shadow = vSpill.a * close * close * close;
  vec3 light = vPool * (lit * lit * (3. - 2. * lit) * fall * fall * fade * fade) + vSpill.rgb * (close * fade);
  pixel = vec4(light * (1. - shadow), shadow);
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
