<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Underdraw</title>
		<link rel="icon" href="data:," />
		<link rel="stylesheet" href="/page.css" />
		<script src="/canvaskit.js"></script>
		<script src="/exifr.js"></script>
	</head>
	<body>
		<div id="root"></div>
		<aside id="dev-panel"></aside>
	</body>
</html>
