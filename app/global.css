@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    background-color: theme('colors.page');
  }

  input::placeholder,
  textarea::placeholder {
    color: theme('colors.placeholder');
  }

  /* A field takes its direction from its text, and an empty one would run left to right. */
  :placeholder-shown {
    direction: inherit;
  }

  :focus-visible {
    outline: 2px solid theme('colors.action');
    outline-offset: 2px;
  }
}
