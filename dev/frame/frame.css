.frame {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #0f1728;
  color: #f1f4fa;
  font:
    14px/1.45 'Inter-Regular',
    sans-serif;
}
.frame iframe {
  max-height: calc(100vh - 44px);
  border: 10px solid #283248;
  border-radius: 32px;
  background: #f4f6f9;
}
.frame aside {
  display: grid;
  gap: 6px;
  width: 250px;
  max-height: 100vh;
  overflow-y: auto;
}
.frame h1 {
  margin: 0;
  font:
    20px 'Inter-SemiBold',
    sans-serif;
}
.frame h2 {
  margin: 14px 0 0;
  font:
    14px 'Inter-SemiBold',
    sans-serif;
}
.frame p {
  margin: 0;
  color: #9aa6bc;
}
.frame label {
  display: flex;
  align-items: center;
  gap: 8px;
}
.frame button {
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: #222b3e;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
