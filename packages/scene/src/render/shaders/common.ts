// Everything leaves the shaders in sRGB: the room through develop(), and photos untouched.

export interface ShaderPair {
  vertexShader: string;
  fragmentShader: string;
}

const HEAD = /* glsl */ `
precision highp float;
uniform vec3 cameraPosition, haze;
uniform float exposure;

// smoothstep is undefined where from > to.
float ease(float from, float to, float x) {
  x = clamp((x - from) / (to - from), 0., 1.);
  return x * x * (3. - 2. * x);
}
// 1 within halfWidth of a line, fading as the line gets thinner than the pixel's blur.
float line(float away, float halfWidth, float blur) {
  return (1. - ease(halfWidth - blur, halfWidth + blur, away)) * min(1., halfWidth / blur);
}
float boxDistance(vec2 at, vec2 halfSize) {
  vec2 beyond = abs(at) - halfSize;
  return length(max(beyond, 0.)) + min(max(beyond.x, beyond.y), 0.);
}
vec3 decodeLight(vec3 stored) {
  stored *= stored;
  return stored / (1.001 - stored);
}`;

export const vertexShader = (body: string): string => `${HEAD}
uniform mat4 viewProjection;
in vec3 position;
${body}`;

export const fragmentShader = (body: string): string => `${HEAD}
out vec4 pixel;
${body}`;

/** One cube, captured from the middle of the room and projected onto its box, serves every reflection. */
export const REFLECTION = /* glsl */ `
uniform samplerCube reflectionMap;
uniform vec3 boxCentre, boxReach, reflectionEye;
// In a gallery, the visitor's bay stands in for the one that was captured.
uniform float reflectionPeriod;

vec3 capturedFrom() {
  return reflectionEye + vec3(0., 0., reflectionPeriod * floor((cameraPosition.z - reflectionEye.z) / reflectionPeriod + .5));
}

// In sRGB. "toBox" leads from the ray's start to the box's centre, and "start" from where the cube was captured to it.
vec3 inCube(vec3 toBox, vec3 start, vec3 ray, float level) {
  vec3 steps = toBox / ray + boxReach / abs(ray);
  vec3 c = textureLod(reflectionMap, start + ray * max(min(steps.x, min(steps.y, steps.z)), 0.), level).rgb;
  // Highlights lose their colour, or lawn and sky stain the floor.
  return mix(c, vec3(1.025, 1., .96) * min(c.g, .965), clamp(c.g * 3.3 - 1.8, 0., .75));
}

// In about linear light.
vec3 reflection(vec3 from, vec3 ray, float level) {
  vec3 c = inCube(boxCentre - from, from - capturedFrom(), ray, level);
  c *= c;
  return .55 * c / (1. - .8 * c);
}`;

/** The cube has no centrepiece, so a drum stands in for it: x, z, radius squared and height. */
export const DRUM = /* glsl */ `
uniform vec4 drum;

float drumInTheWay(vec2 floorPoint) {
  vec2 away = floorPoint - cameraPosition.xz, offset = floorPoint - drum.xy;
  float far = length(away) + 1e-4, along = -dot(offset, away) / far;
  float inside = max(drum.z - dot(offset, offset) + along * along, 0.);
  return step(0., along) * min(inside * 2., 1.) * ease(drum.w + .15, drum.w - .15, (along - sqrt(inside)) * cameraPosition.y / far);
}`;
