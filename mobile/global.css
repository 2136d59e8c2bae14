@tailwind base;
@tailwind components;
@tailwind utilities;

/* The page fills the window, and screens scroll inside it. */
html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background-color: theme('colors.ground');
}

#root {
  display: flex;
}
