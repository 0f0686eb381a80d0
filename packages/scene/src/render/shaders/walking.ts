// The walking frame's shaders: no lighting, and at most one texture read a pixel (the floor has two).
import { VIEW_SIZE } from '../../kit/design';
import { DRUM, fragmentShader, REFLECTION, vertexShader, type ShaderPair } from './common';

const AIR = /* glsl */ `
const float HAZE_A_METRE = .0085;
// Close to mixing the haze in before the film curve.
vec3 hazy(vec3 c, float amount) {
  vec3 dark = 1. - c;
  return c + dark * dark * (haze * amount);
}
float fresnel(float facing) {
  float grazing = clamp(1. - facing, 0., 1.);
  grazing *= grazing;
  return .05 + .8 * grazing * grazing;
}`;

export const byVertex: ShaderPair = {
  vertexShader: vertexShader(/* glsl */ `${AIR}
in vec4 shown;
out vec3 vColour;
void main() {
  gl_Position = viewProjection * vec4(position, 1.);
  vColour = hazy(shown.rgb, gl_Position.w * HAZE_A_METRE);
}`),
  fragmentShader: fragmentShader('in vec3 vColour; void main() { pixel = vec4(vColour, 1.); }'),
};

/** Gloss is drawn as more haze. */
export const byAtlas: ShaderPair = {
  vertexShader: vertexShader(/* glsl */ `${AIR}
in vec4 shown, normal;
in vec2 atlasUv;
out vec3 vAtlas;
void main() {
  gl_Position = viewProjection * vec4(position, 1.);
  float sheen = shown.a * fresnel(dot(normal.xyz, normalize(cameraPosition - position)) / 127.);
  vAtlas = vec3(atlasUv, gl_Position.w * HAZE_A_METRE + sheen * .6);
}`),
  fragmentShader: fragmentShader(/* glsl */ `${AIR}
uniform sampler2D atlasMap;
in vec3 vAtlas;
void main() { pixel = vec4(hazy(texture(atlasMap, vAtlas.xy, -.7).rgb, vAtlas.z), 1.); }`),
};

/** The reflected ray comes from the eye's mirror image, so it is linear across the floor. */
export const asMirror: ShaderPair = {
  vertexShader: vertexShader(/* glsl */ `${AIR}${DRUM}${REFLECTION}
in vec2 atlasUv;
out vec4 vAtlas;
out vec2 vAway;
flat out vec3 vToBox, vStart;
void main() {
  gl_Position = viewProjection * vec4(position, 1.);
  vec3 image = cameraPosition * vec3(1., -1., 1.);
  vToBox = boxCentre - image;
  vStart = image - capturedFrom();
  vAway = position.xz - cameraPosition.xz;
  float sheen = fresnel(cameraPosition.y / distance(position, cameraPosition));
  vAtlas = vec4(atlasUv, sheen, 1. - .6 * drumInTheWay(position.xz));
}`),
  fragmentShader: fragmentShader(/* glsl */ `${REFLECTION}
uniform sampler2D atlasMap;
in vec4 vAtlas;
in vec2 vAway;
flat in vec3 vToBox, vStart;
void main() {
  vec4 printed = texture(atlasMap, vAtlas.xy, -1.);
  vec3 seen = inCube(vToBox, vStart, vec3(vAway.x, cameraPosition.y, vAway.y), 2.) * vAtlas.w;
  // Mixing in sRGB undervalues what is bright, so that counts for more.
  pixel = vec4(mix(printed.rgb, seen, min(vAtlas.z * printed.a * (1.1 - printed.g + 2.2 * seen.g * seen.g), .9)), 1.);
}`),
};

/** The view, drawn only on the openings and behind everything. Its rays are measured from the way one faces. */
export const outdoors: ShaderPair = {
  vertexShader: vertexShader(/* glsl */ `
uniform float viewRepeats;
out vec3 vRay;
flat out vec2 vTurns;
void main() {
  vec3 ray = position - cameraPosition;
  vec2 ahead = normalize(vec2(viewProjection[0][3], viewProjection[2][3]) + 1e-6);
  vRay = vec3(ahead.x * ray.z - ahead.y * ray.x, ray.y, dot(ahead, ray.xz));
  vTurns = vec2(atan(ahead.x, -ahead.y), 1.) * viewRepeats * .159155;
  gl_Position = viewProjection * vec4(position, 1.);
  gl_Position.z = gl_Position.w * .99999;
}`),
  fragmentShader: fragmentShader(/* glsl */ `
uniform sampler2D viewMap;
in vec3 vRay;
flat in vec2 vTurns;
void main() {
  // Within the lens's field this is nearly the arc tangent, and far cheaper.
  float aside = vRay.x * vRay.z / (vRay.z * vRay.z + .28 * vRay.x * vRay.x + 1e-6);
  float down = ${VIEW_SIZE.horizon} - vRay.y * inversesqrt(dot(vRay, vRay)) * 1.5;
  pixel = vec4(textureLod(viewMap, vec2(vTurns.x + vTurns.y * aside + .5, down), 0.).rgb, 1.);
}`),
};

/** Sheets across a long gallery, which keep their distance from the eye. */
export const mist: ShaderPair = {
  vertexShader: vertexShader(/* glsl */ `
in vec4 tint;
out vec4 vTint;
void main() {
  vTint = tint;
  gl_Position = viewProjection * vec4(position.xy, position.z + cameraPosition.z, 1.);
}`),
  fragmentShader: fragmentShader('in vec4 vTint; void main() { pixel = vTint; }'),
};

/** Copies the resting frame to the screen. */
export const copy: ShaderPair = {
  vertexShader: vertexShader('void main() { gl_Position = vec4(position, 1.); }'),
  fragmentShader: fragmentShader(
    'uniform sampler2D frame; void main() { pixel = vec4(texelFetch(frame, ivec2(gl_FragCoord.xy), 0).rgb, 1.); }',
  ),
};
