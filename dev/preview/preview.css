/* The page around the phone. */

body {
  margin: 0;
  font-family: 'Inter Variable', sans-serif;
}
