/* eslint-disable @typescript-eslint/no-explicit-any -- tests assert on the shapes themselves */
import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { createServer as createTlsServer, type TlsOptions } from 'node:tls';
import dimse from 'dcmjs-dimse';
import { onTestFinished } from 'vitest';

const { PresentationContextResult: Result, TransferSyntax } = dimse.constants;

/** A PACS on loopback, which a test can make misbehave. */
export async function openReceiver(tls?: TlsOptions) {
  const sockets = new Set<Socket>();
  const pacs = {
    address: '',
    stored: [] as dimse.Dataset[],
    photos: () => pacs.stored.map((each): any => each.getElements()).filter(({ Modality }) => Modality === 'XC'),
    notes: () => pacs.stored.map((each): any => each.getElements()).filter(({ Modality }) => Modality === 'KO'),
    takesJpeg: true,
    mostAssociations: Infinity,
    answer: (_elements: any): number | 'close' | 'stall' => 0,
  };

  class Receiver extends dimse.Scp {
    constructor(private readonly connection: Socket) {
      super(connection);
    }

    override associationRequested(association: dimse.association.Association) {
      if (sockets.size > pacs.mostAssociations) return this.sendAssociationReject();
      for (const { context } of association.getPresentationContexts()) {
        const syntax = context.getTransferSyntaxUids().at(-1);
        if (syntax === TransferSyntax.JpegBaseline && !pacs.takesJpeg) {
          context.setResult(Result.RejectTransferSyntaxesNotSupported);
        } else context.setResult(Result.Accept, syntax);
      }
      this.sendAssociationAccept();
    }

    override associationReleaseRequested() {
      this.sendAssociationReleaseResponse();
    }

    override cStoreRequest(
      request: dimse.requests.CStoreRequest,
      respond: (response: dimse.responses.CStoreResponse) => void,
    ) {
      const dataset = request.getDataset()!;
      const answer = pacs.answer(dataset.getElements());
      if (answer === 'close') this.connection.destroy();
      if (typeof answer === 'string') return;
      if (answer === 0) pacs.stored.push(dataset);
      const response = dimse.responses.CStoreResponse.fromRequest(request);
      response.setStatus(answer);
      respond(response);
    }
  }

  function accept(socket: Socket) {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
    new Receiver(socket).on('networkError', () => socket.destroy());
  }

  dimse.log.disableAll(false);
  const server = tls ? createTlsServer(tls, accept) : createServer(accept);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  pacs.address = `PACS@127.0.0.1:${(server.address() as AddressInfo).port}`;
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    server.close();
  });
  return pacs;
}
