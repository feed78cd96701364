<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Sarjam preview</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="/preview.css" />
  <script defer src="/dev/index.bundle?platform=web&dev=true&transform.routerRoot=app&transform.reactCompiler=true"></script>
</head>
<!-- The optional end tag of the body is omitted: Expo would inject the production entry before it. -->
<body>
  <div id="root"></div>
