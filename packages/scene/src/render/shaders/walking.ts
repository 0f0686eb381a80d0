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
  vertexShader: vertexShader(/* glsl */ `${AIR}${DRUM}
in vec2 atlasUv;
out vec4 vAtlas;
out vec2 vAway;
void main() {
  gl_Position = viewProjection * vec4(position, 1.);
  vAway = position.xz - cameraPosition.xz;
  float sheen = fresnel(cameraPosition.y / distance(position, cameraPosition));
  vAtlas = vec4(atlasUv, sheen, (1. - .8 * drumInTheWay(position.xz)) * exposure * .87);
}`),
  fragmentShader: fragmentShader(/* glsl */ `${REFLECTION}
uniform sampler2D atlasMap;
in vec4 vAtlas;
in vec2 vAway;
void main() {
  vec4 printed = texture(atlasMap, vAtlas.xy, -1.);
  vec3 seen = reflection(vec3(cameraPosition.x + vAway.x, 0., cameraPosition.z + vAway.y), vec3(vAway.x, cameraPosition.y, vAway.y), 2.);
  vec3 c = mix(expand(printed.rgb * printed.rgb), seen * vAtlas.w + haze * .05, vAtlas.z * printed.a);
  pixel = vec4(sqrt(c / (.55 + .8 * c)), 1.);
}`),
};

/** The view, drawn only on the openings and behind everything. */
export const outdoors: ShaderPair = {
  vertexShader: vertexShader(/* glsl */ `
out vec3 vRay;
void main() {
  vRay = position - cameraPosition;
  gl_Position = viewProjection * vec4(position, 1.);
  gl_Position.z = gl_Position.w * .99999;
}`),
  fragmentShader: fragmentShader(/* glsl */ `
uniform sampler2D viewMap;
uniform float viewRepeats;
in vec3 vRay;
void main() {
  vec2 at = vec2(atan(vRay.x, -vRay.z) * viewRepeats * .159155 + .5, ${VIEW_SIZE.horizon} - vRay.y * inversesqrt(dot(vRay, vRay)) * 1.5);
  pixel = vec4(textureLod(viewMap, at, 0.).rgb, 1.);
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
