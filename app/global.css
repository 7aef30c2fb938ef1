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

  :focus-visible {
    outline: 2px solid theme('colors.action');
    outline-offset: 2px;
  }
}
