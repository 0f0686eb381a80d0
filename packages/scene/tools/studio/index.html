<!DOCTYPE html>
<meta name="viewport" content="width=device-width" />
<link rel="icon" href="data:," />
<body style="position: fixed; inset: 0; margin: 0">
  <script type="module" src="./host.ts"></script>
</body>
