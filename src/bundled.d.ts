// Metro makes a picture a number and Vite makes it a URL. <Image> takes either.
declare module '*.jpg' {
  const picture: string;
  export default picture;
}

// Built by `npm start`. Declared, so that types can be checked before it is there.
declare module '*/scene/page.json' {
  const page: { html: string };
  export default page;
}
