// Each bundler turns a Markdown file into a module that exports its text.
declare module '*.md' {
  const text: string;
  export default text;
}
